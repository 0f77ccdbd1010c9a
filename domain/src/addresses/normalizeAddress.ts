import { findDirectional, foldText, splitWords } from './addressWords';
import { splitHouseNumber } from './houseNumber';
import { memoizeByText } from './memoizeByText';
import { removeLocality } from './removeLocality';
import { reorderLine } from './reorderLine';
import { correctRouteType } from './routeName';
import { findUnitWords, splitUnit } from './splitUnit';
import { formatStreetKey, parseStreetName, type StreetName } from './streetName';
import { combineUnits } from './unit';

export interface NormalizedAddress {
  /** "12", "12A", "12+1/2" or "12-14"; `null` when absent or 0. */
  houseNumber: string | null;
  street: StreetName;
  /** House number and street, such as "12 N MAIN ST". Equal for all spellings of one address. */
  streetKey: string;
  /** The unit's identifier; empty for none. */
  unitKey: string;
}

interface StreetLine extends Pick<NormalizedAddress, 'houseNumber' | 'street' | 'streetKey'> {
  /** The unit that is typed into the line; empty for none. */
  unitText: string;
}

/** "12E Main St" and "12 E Main St" share a key, because people type either for the other. */
function buildStreetKey(houseNumber: string | null, street: StreetName): string {
  const numberText = houseNumber?.replace(/[NSEW]$/, ' $&') ?? '';
  return `${numberText} ${formatStreetKey(street)}`.trim();
}

/** Parses what follows the house number. */
function parseRemainder(remainder: string): Pick<StreetLine, 'street' | 'unitText'> {
  const [firstPhrase = [], ...trailingPhrases] = removeLocality(remainder)
    .split(',')
    .map(splitWords);
  const { streetWords, unitWords } = splitUnit(correctRouteType(firstPhrase));
  trailingPhrases.forEach((words, index) => {
    // The street continues in "Cox Ave., S.W." and "King, Jr. Blvd"; a single letter is a unit.
    const text = words.join('');
    if (index === 0 && text.length > 1 && findDirectional(text)) streetWords.push(text);
    else if (index === 0 && words[0] === 'JR') streetWords.push(...words);
    else unitWords.push(...findUnitWords(words));
  });
  return { street: parseStreetName(streetWords), unitText: unitWords.join(' ') };
}

/** The houses of one street share a result. */
const getRemainder = memoizeByText((remainder: string) => remainder, parseRemainder);

function parseStreetLine(line: string): StreetLine {
  const { houseNumber, remainder } = splitHouseNumber(reorderLine(foldText(line)));
  const { street, unitText } = getRemainder(remainder);
  return { houseNumber, street, streetKey: buildStreetKey(houseNumber, street), unitText };
}

const getStreetLine = memoizeByText((line: string) => line, parseStreetLine);

/** Reduces a street line and a unit, as a person or a county file spells them, to comparable parts. */
export function normalizeAddress(
  line: string | null,
  unit: string | null = null,
): NormalizedAddress {
  const streetLine = getStreetLine(line ?? '');
  const { street } = streetLine;
  let { houseNumber, streetKey } = streetLine;
  let unitKey = combineUnits(streetLine.unitText, unit ?? '');
  // Some counties store the fraction of "12 1/2" as the unit.
  if (houseNumber && unitKey === '1/2') {
    houseNumber = `${houseNumber.replace('+1/2', '')}+1/2`;
    streetKey = buildStreetKey(houseNumber, street);
    unitKey = '';
  }
  return { houseNumber, street, streetKey, unitKey };
}

const STREET_WITH_LEADING_NUMBER = new RegExp(
  '^\\d+ (?:MILE(?: RD| ROAD)?|ST|STREET|AVE|AVENUE|RD|ROAD)(?: [NS][EW])?$|' +
    '^\\d+00 (?:(?:[NSEW]|NORTH|SOUTH|EAST|WEST)$|(?:BLOCK|BLK) (?!(?:ST|RD|AVE)\\b))',
);

/** False also where the number belongs to the street: "42 St", "8 Mile Rd", "300 South", "100 block of Main St". */
export function hasHouseNumber({ houseNumber, street }: NormalizedAddress): boolean {
  return (
    houseNumber !== null &&
    !STREET_WITH_LEADING_NUMBER.test(`${houseNumber} ${street.typedWords.join(' ')}`)
  );
}

/** A key whose byte order sorts by street, then by house number and unit as numbers. */
export function getAddressSortKey({ street, houseNumber, unitKey }: NormalizedAddress): string {
  return `${formatStreetKey(street)}  ${houseNumber ?? ''}  ${unitKey}`.replace(
    /\d+/g,
    digits => `${Math.min(digits.length, 9)}${digits}`,
  );
}
