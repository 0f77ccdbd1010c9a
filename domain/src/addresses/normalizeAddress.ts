import { STATE_NAMES_BY_CODE } from '../geography/states';
import { findDirectional, foldText, isPrimarySuffix, splitWords } from './addressWords';
import { splitHouseNumber } from './houseNumber';
import { endsWithRouteType } from './routeName';
import { formatStreetKey, parseStreetName, type StreetName } from './streetName';
import { isUnitPhrase, moveLeadingUnit, normalizeUnit, splitUnit } from './unit';

export interface NormalizedAddress {
  /** "12", "12A", "12+1/2" or "12-14"; `null` when absent or 0. */
  houseNumber: string | null;
  street: StreetName;
  /** House number and street, such as "12 N MAIN ST". Equal for all spellings of one address. */
  streetKey: string;
  /** The unit's identifier; empty for none. */
  unitKey: string;
}

const STATE_AND_ZIP = new RegExp(
  ` (?:${Object.keys(STATE_NAMES_BY_CODE).join('|')}) \\d{5}(?:-\\d{4})?$`,
);

/** Removes "BARRE VT 05641" from a line without commas. The city begins after the suffix or unit. */
function removeLocality(text: string): string[] {
  const words = splitWords(text);
  if (!STATE_AND_ZIP.test(text)) return words;
  const lastIndex = words.findIndex(
    (word, index) =>
      index > 0 &&
      !endsWithRouteType(words.slice(0, index + 1)) &&
      (isPrimarySuffix(word) || endsWithRouteType(words.slice(0, index))),
  );
  if (lastIndex < 0) return splitWords(text.replace(STATE_AND_ZIP, ''));

  let endIndex = lastIndex + 1;
  if (findDirectional(words[endIndex])?.abbreviation === words[endIndex]) endIndex++;
  if (isUnitPhrase(words.slice(endIndex, endIndex + 2))) endIndex += 2;
  return words.slice(0, endIndex);
}

/** Reduces a street line and a unit, as a person or a county file spells them, to comparable parts. */
export function normalizeAddress(
  streetLine: string | null,
  unit: string | null = null,
): NormalizedAddress {
  const split = splitHouseNumber(moveLeadingUnit(foldText(streetLine ?? '')));
  const [streetText = '', ...trailingPhrases] = split.remainder.split(',');
  const { streetWords, unitWords } = splitUnit(removeLocality(streetText));
  for (const words of trailingPhrases.map(splitWords)) {
    const isDirectional = words.length === 1 && findDirectional(words[0]);
    if (isDirectional && trailingPhrases[0]!.trim() === words[0]) streetWords.push(...words);
    else if (isUnitPhrase(words)) unitWords.push(...words);
  }

  const embeddedKey = unitWords.length > 0 ? normalizeUnit(unitWords.join(' ')) : '';
  const fieldKey = unit ? normalizeUnit(unit) : '';
  let unitKey = embeddedKey === fieldKey ? fieldKey : `${embeddedKey} ${fieldKey}`.trim();
  let { houseNumber } = split;
  // Some counties store the fraction of "12 1/2" as the unit.
  if (houseNumber && unitKey === '1/2') {
    houseNumber = `${houseNumber.replace('+1/2', '')}+1/2`;
    unitKey = '';
  }

  const street = parseStreetName(streetWords);
  const streetKey = `${houseNumber ?? ''} ${formatStreetKey(street)}`.trim();
  return { houseNumber, street, streetKey, unitKey };
}

/** A key whose byte order sorts by street, then by house number and unit as numbers. */
export function getAddressSortKey({ street, houseNumber, unitKey }: NormalizedAddress): string {
  return `${formatStreetKey(street)}  ${houseNumber ?? ''}  ${unitKey}`.replace(
    /\d+/g,
    digits => `${Math.min(digits.length, 9)}${digits}`,
  );
}
