import { findDirectional, foldText, splitWords } from './addressWords';
import { splitHouseNumber } from './houseNumber';
import { removeLocality } from './removeLocality';
import { correctRouteType } from './routeName';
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

/** Reduces a street line and a unit, as a person or a county file spells them, to comparable parts. */
export function normalizeAddress(
  streetLine: string | null,
  unit: string | null = null,
): NormalizedAddress {
  const split = splitHouseNumber(moveLeadingUnit(foldText(streetLine ?? '')));
  const [firstPhrase = [], ...trailingPhrases] = removeLocality(split.remainder)
    .split(',')
    .map(splitWords);
  const { streetWords, unitWords } = splitUnit(correctRouteType(firstPhrase));
  trailingPhrases.forEach((words, index) => {
    // The street continues in "Cox Ave., S.W." and "King, Jr. Blvd"; a single letter is a unit.
    const text = words.join('');
    if (index === 0 && text.length > 1 && findDirectional(text)) streetWords.push(text);
    else if (index === 0 && words[0] === 'JR') streetWords.push(...words);
    else if (isUnitPhrase(words)) unitWords.push(...words);
  });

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
