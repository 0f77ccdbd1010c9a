import { STATE_NAMES_BY_CODE } from '../geography/states';
import { findDirectional, findSuffix, isPrimarySuffix } from './addressWords';
import { normalizeAddress, type NormalizedAddress } from './normalizeAddress';

const ACRONYM = /^([NS][EW]|US|CR|SR|FM|RM|IH|SH|CTH|STH|USH|MLK|I{2,3})$/;
const ROUTE_CONTINUATION = /^[ -](\d|(route|rte?|highway|hwy)\b)/i;
const AFTER_HOUSE_NUMBER = /^(\S*\d\S* )?((old|[nsew]) )?$/i;
/** "Forest Road 12", "Fire Lane 3" and "Routes 14 302", whose numbers stay in the street that people see. */
const NUMBERED_ROAD =
  /\b(road|rd|highway|hwy|route|rte|lane|ln|loop|spur|(routes|rtes|rts|highways|hwys) \d+\w?) \d+$/i;
/** Bounds the quadratic search of `countKeyWords`. */
const MAX_ADDRESS_WORD_COUNT = 16;

/** Converts "31 O'NEIL ST NW" to "31 O'Neil St NW". A word in mixed case, such as "DeKalb", stays. */
export function toTitleCase(text: string): string {
  return text.replace(/[\dA-Za-zÀ-ɏ'’]+/g, (word, offset: number) => {
    const [upperCase, lowerCase] = [word.toUpperCase(), word.toLowerCase()];
    if (/\d/.test(word)) return /^\d+(st|nd|rd|th)$/.test(lowerCase) ? lowerCase : upperCase;
    const isStateRoute =
      upperCase in STATE_NAMES_BY_CODE &&
      AFTER_HOUSE_NUMBER.test(text.slice(0, offset)) &&
      ROUTE_CONTINUATION.test(text.slice(offset + word.length));
    if (isStateRoute || ACRONYM.test(upperCase)) return upperCase;
    if (word !== upperCase && word !== lowerCase) return word;
    return lowerCase
      .replace(
        /^(mc|[od]['’])(.)/,
        (_match, prefix: string, letter: string) => prefix + letter.toUpperCase(),
      )
      .replace(/^./, upperCase[0]!);
  });
}

function toTableWord(text: string): string {
  return text.toUpperCase().replace(/\./g, '');
}

export function isDirectional(text: string): boolean {
  return findDirectional(toTableWord(text)) !== undefined;
}

export function isStreetType(text: string): boolean {
  return findSuffix(toTableWord(text)) !== undefined;
}

/** Abbreviates a directional or a primary suffix, as in a full address; returns other text as is. */
export function abbreviateStreetPart(text: string): string {
  const word = toTableWord(text);
  return (isPrimarySuffix(word) ? findSuffix(word) : findDirectional(word))?.abbreviation ?? text;
}

function joinWords(words: string[]): string {
  return words.join(' ').replace(/,$/, '').replace(/# /g, '#');
}

function containsUnit(unit: string, part: string): boolean {
  const [unitKey, partKey] = [unit, part].map(text => normalizeAddress(null, text).unitKey);
  return partKey === '' || ` ${unitKey} `.includes(` ${partKey} `);
}

/** The fewest leading `words` that give the same `key` as the whole line. */
function countKeyWords(
  words: string[],
  address: NormalizedAddress,
  key: 'streetKey' | 'unitKey',
): number {
  const lastIndex = words
    .slice(0, MAX_ADDRESS_WORD_COUNT)
    .findIndex(
      (_word, index) => normalizeAddress(words.slice(0, index + 1).join(' '))[key] === address[key],
    );
  return lastIndex < 0 ? words.length : lastIndex + 1;
}

/**
 * Splits "12 Main St Apt 2, Barre VT 05641" into street and unit. `unitCell` is the file's own unit,
 * which a different one in the line precedes: "Bldg 2" and "Apt 3" give "Bldg 2 Apt 3".
 */
export function splitAddressLine(line: string, unitCell = ''): { street: string; unit: string } {
  const address = normalizeAddress(line);
  if (address.unitKey === '' && !/,| \d{5}(-\d{4})?$/.test(line))
    return { street: line, unit: unitCell };

  const words = line.replace(/#/g, ' # ').match(/[^ ,]+,?/g) ?? [];
  const streetWordCount = countKeyWords(words, address, 'streetKey');
  const street = joinWords(words.slice(0, streetWordCount));
  const lineUnit = joinWords(
    words.slice(streetWordCount, countKeyWords(words, address, 'unitKey')),
  );
  if (containsUnit(unitCell, lineUnit)) return { street, unit: unitCell };
  if (NUMBERED_ROAD.test(`${street} ${lineUnit}`))
    return { street: `${street} ${lineUnit}`, unit: unitCell };
  return { street, unit: containsUnit(lineUnit, unitCell) ? lineUnit : `${lineUnit} ${unitCell}` };
}
