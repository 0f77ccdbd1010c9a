// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- dependents compile this file from source
/// <reference path="./street-types.d.ts" />
import streetTypes from 'street-types';
import { LIMITS } from '../limits';

/** A word with its USPS abbreviation. */
export interface StandardWord {
  abbreviation: string;
  fullName: string;
}

const DIRECTIONAL_NAMES = {
  N: 'NORTH',
  S: 'SOUTH',
  E: 'EAST',
  W: 'WEST',
  NE: 'NORTHEAST',
  NW: 'NORTHWEST',
  SE: 'SOUTHEAST',
  SW: 'SOUTHWEST',
};

/** Abbreviations that are in common use and absent from the USPS table. */
const INFORMAL_SUFFIX_SPELLINGS: Record<string, string[]> = {
  BLVD: ['BL', 'BLV'],
  CT: ['CRT'],
  HTS: ['HGTS'],
  LOOP: ['LP'],
  RTE: ['RT'],
  TPKE: ['TPK'],
};

/** Suffixes that, unlike HILL or PARK, are seldom part of a street's name. */
const PRIMARY_SUFFIXES = new Set('AVE BLVD CIR CT DR HWY LN PKWY PL RD ST TER TRL WAY'.split(' '));

/** These precede the name, as in "Calle Luna". */
export const SPANISH_STREET_TYPES = 'AVENIDA CALLE CALLEJON CAMINO CLL PASEO VIA'.split(' ');

function indexSpellings(entries: [StandardWord, string[]][]): Map<string, StandardWord> {
  return new Map(
    entries.flatMap(([word, spellings]) =>
      [word.abbreviation, word.fullName, ...spellings].map(text => [text.trim(), word] as const),
    ),
  );
}

const DIRECTIONALS = indexSpellings(
  Object.entries(DIRECTIONAL_NAMES).map(([abbreviation, fullName]) => [
    { abbreviation, fullName },
    [],
  ]),
);

// Reversed, so that a spelling listed under both singular and plural (PARK, MDW) is the singular.
const SUFFIXES = indexSpellings(
  [...streetTypes]
    .reverse()
    .map(({ suffix, abbrs, standardAbbr }) => [
      { abbreviation: standardAbbr.trim(), fullName: suffix.trim() },
      [...abbrs, ...(INFORMAL_SUFFIX_SPELLINGS[standardAbbr] ?? [])],
    ]),
);

export function findDirectional(word = ''): StandardWord | undefined {
  return DIRECTIONALS.get(word);
}

export function findSuffix(word = ''): StandardWord | undefined {
  return SUFFIXES.get(word);
}

export function isPrimarySuffix(word = ''): boolean {
  return PRIMARY_SUFFIXES.has(findSuffix(word)?.abbreviation ?? '');
}

/** True for a word such as "MAIN" or "BARRE", which is no number, initial, directional or street type. */
export function isNameWord(word: string): boolean {
  return (
    /^\D{3,}$/.test(word) &&
    !SUFFIXES.has(word) &&
    !DIRECTIONALS.has(word) &&
    !SPANISH_STREET_TYPES.includes(word)
  );
}

/** NFKD expands one character to as many as 18, and a key must fit in a PostgreSQL index entry. */
const MAX_FOLDED_LENGTH = 2 * LIMITS.streetLength;
const PLAIN_TEXT = /^[A-Z\d]+( [A-Z\d]+)*$/;

/**
 * Upper case without accents, with single spaces and no punctuation except `#`, `,`, `-` and `/`.
 * "C.R." and "12-A" become one word, and "12.5" becomes "12 1/2".
 */
export function foldText(text: string): string {
  const upperCaseText = text.toUpperCase();
  if (PLAIN_TEXT.test(upperCaseText)) return upperCaseText;
  return text
    .replace(/[¼-¾]/g, ' $&')
    .replace(/['`´‘’ʻ]/g, '')
    .normalize('NFKD')
    .slice(0, MAX_FOLDED_LENGTH)
    .toUpperCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2044/g, '/')
    .replace(/\b(?:[A-Z]\.)+[A-Z]\b/g, initials => initials.replace(/\./g, ''))
    .replace(/(\d)-(?=[A-Z]\b)|\b([A-Z])-(?=\d)/g, '$1$2')
    .replace(/(\d)\.5\b/g, '$1 1/2')
    .replace(/;/g, ',')
    .replace(/&/g, ' AND ')
    .replace(/#/g, ' # ')
    .replace(/[^A-Z\d#,/\u00c0-\u1fff\u3040-\ud7ff-]+/g, ' ')
    .trim();
}

/** Splits the result of `foldText` at spaces and punctuation. */
export function splitWords(foldedText: string): string[] {
  return foldedText.match(/\d\/\d\b|[^ ,/-]+/g) ?? [];
}
