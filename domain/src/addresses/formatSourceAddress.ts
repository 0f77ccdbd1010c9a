import { STATE_NAMES_BY_CODE } from '../geography/states';
import { findDirectional, findSuffix, isPrimarySuffix } from './addressWords';
import { normalizeAddress, type NormalizedAddress } from './normalizeAddress';

const ACRONYM = /^([NS][EW]|US|CR|SR|FM|MLK|I{2,3})$/;
const ROUTE_CONTINUATION = /^[ -](\d|(route|rte?|highway|hwy)\b)/i;
const AFTER_HOUSE_NUMBER = /^(\S*\d\S* )?((old|[nsew]) )?$/i;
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

/** Abbreviates a directional or a primary suffix, as in a full address; returns other text as is. */
export function abbreviateStreetPart(text: string): string {
  const word = text.toUpperCase().replace(/\./g, '');
  return (isPrimarySuffix(word) ? findSuffix(word) : findDirectional(word))?.abbreviation ?? text;
}

function joinWords(words: string[]): string {
  return words.join(' ').replace(/,$/, '').replace(/# /g, '#');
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

/** Splits "12 Main St Apt 2, Barre VT 05641", which normalizes to `address`, into street and unit. */
export function splitAddressLine(
  line: string,
  address: NormalizedAddress,
): { street: string; unit: string } {
  if (address.unitKey === '' && !/,| \d{5}(-\d{4})?$/.test(line)) return { street: line, unit: '' };
  const words = line.replace(/#/g, ' # ').match(/[^ ,]+,?/g) ?? [];
  const streetWordCount = countKeyWords(words, address, 'streetKey');
  return {
    street: joinWords(words.slice(0, streetWordCount)),
    unit: joinWords(words.slice(streetWordCount, countKeyWords(words, address, 'unitKey'))),
  };
}
