// Every word of a query must match. A word matches the start of a word, so that a half-typed one
// finds; a number matches whole unless it may be unfinished, so that "12 Oak" omits "112 Oak".
import { findDirectional, isPrimarySuffix } from '../addresses/addressWords';
import { normalizeAddress } from '../addresses/normalizeAddress';
import { UNIT_DESIGNATORS, UNIT_LABELS } from '../addresses/unit';
import {
  expandWord,
  isNumeric,
  MAX_JOINED_WORD_COUNT,
  splitSearchWords,
  toAddressToken,
  toUnitToken,
} from './searchWords';

export interface SearchTerm {
  /** A matching search text contains one of these. None has a wildcard of SQL's `LIKE`. */
  substrings: string[];
  /** Whether the search text of the record's municipality may match instead. */
  matchesMunicipality: boolean;
}

/** With fewer digits, the area code would hide house number 802. */
const MIN_PHONE_DIGIT_COUNT = 4;
/** With fewer digits, "Oak 12" would list 120 to 129. */
const MIN_UNFINISHED_DIGIT_COUNT = 3;

const PHONE_EXTENSION = /(\d{3}\D?\d{4})\W*(?:x|ext|extension)\W*\d*$/i;
const ZIP_EXTENSION = /\b(\d{5})-\d{0,4}$/;
const TRAILING_STATE_OR_ZIP = /(,.*\b[A-Z]{2}|\b\d{5})$/i;

/** Reads the adjacent numbers around `index` as one phone number or ZIP code. */
function listDigitRunSubstrings(words: string[], index: number): string[] {
  let [startIndex, endIndex] = [index, index + 1];
  while (isNumeric(words[startIndex - 1])) startIndex--;
  while (isNumeric(words[endIndex])) endIndex++;
  const digits = words.slice(startIndex, endIndex).join('');
  const hasCountryCode = words[startIndex] === '1' || /^1\d{10}$/.test(digits);
  return [words[index]!, digits.slice(hasCountryCode ? 1 : 0)]
    .filter(text => text.length >= MIN_PHONE_DIGIT_COUNT)
    .map(text => `+${text}`);
}

function listNumberSubstrings(words: string[], index: number): string[] {
  const word = words[index]!;
  const isLastWord = index === words.length - 1;
  const isUnfinished =
    isLastWord && (index === 0 || word.length >= MIN_UNFINISHED_DIGIT_COUNT || /\D/.test(word));
  const isHouseNumber = index === 0 && !isLastWord && !/\D/.test(word);
  return [
    isUnfinished ? ` ${word}` : ` ${word} `,
    ...(isHouseNumber ? [] : [` #${word} `, ` ${word}TH `]),
    ...listDigitRunSubstrings(words, index),
  ];
}

function listNameSubstrings(words: string[], index: number): string[] {
  const [word = '', nextWord] = words.slice(index);
  // The "S" of "S Main St" is not the start of "St".
  const isWholeWord = nextWord !== undefined && findDirectional(word)?.abbreviation === word;
  const substrings = [isWholeWord ? ` ${word}${nextWord}` : ` ${word}`];
  for (let count = 1; count < MAX_JOINED_WORD_COUNT && count <= index; count++)
    substrings.push(` ${words.slice(index - count, index + 1).join('')}`);
  if (UNIT_LABELS.has(word)) substrings.push(` #${UNIT_LABELS.get(word)} `);
  if (UNIT_DESIGNATORS.has(word) && isNumeric(words[0])) substrings.push(' #');
  return substrings;
}

function listSubstrings(words: string[], index: number): string[] {
  const word = words[index]!;
  const unitToken = toUnitToken(words[index - 1], word);
  if (unitToken) return [` ${unitToken} `];
  return [
    ...(isNumeric(word) ? listNumberSubstrings : listNameSubstrings)(words, index),
    ...expandWord(word, index === words.length - 1).map(text => ` ${text}`),
  ];
}

/** A query that is only an address, perhaps with its town, also finds the address's other spellings. */
function listAddressSubstrings(text: string, wordCount: number): string[] {
  const address = normalizeAddress(text);
  const isOnlyAddress =
    wordCount <= address.street.typedWords.length + 1 || TRAILING_STATE_OR_ZIP.test(text);
  return address.houseNumber !== null && isOnlyAddress ? [` ${toAddressToken(address)}`] : [];
}

/** A record must match each term. A blank query has none. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const text = query.trim().replace(PHONE_EXTENSION, '$1').replace(ZIP_EXTENSION, '$1');
  const words = splitSearchWords(text);
  if (text !== '' && words.length === 0) return [{ substrings: [], matchesMunicipality: false }];
  const addressSubstrings = listAddressSubstrings(text, words.length);
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1];
    if (toUnitToken(word, nextWord) || (UNIT_DESIGNATORS.has(word) && nextWord === '#')) return [];
    // "Barre St" is a street, and "St Albans" may be a town.
    const isStreetWord = isPrimarySuffix(nextWord ?? word);
    return {
      substrings: [...new Set([...listSubstrings(words, index), ...addressSubstrings])],
      matchesMunicipality: !isNumeric(word) && !isStreetWord,
    };
  });
}

export function matchesSearchTerm({ substrings }: SearchTerm, searchText: string): boolean {
  return substrings.some(substring => searchText.includes(substring));
}

/** For a list in memory. `getSearchText` calls `buildSearchText` or `buildNameSearchText`. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [...items];
  return items.filter(item => {
    const searchText = getSearchText(item);
    return terms.every(term => matchesSearchTerm(term, searchText));
  });
}
