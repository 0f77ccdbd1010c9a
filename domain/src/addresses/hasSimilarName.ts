import { findDirectional, findSuffix, SPANISH_STREET_TYPES } from './addressWords';
import { isWithinTypos } from './isWithinTypos';
import { spellOrdinal } from './numberWords';
import type { StreetName } from './streetName';

const MIN_LENGTH_FOR_ONE_TYPO = 3;
/** Shorter names that differ in two letters are often neighbors: "Birchwood" and "Beechwood". */
const MIN_LENGTH_FOR_TWO_TYPOS = 10;
/** The edit distance takes quadratic time, and no real name is this long. */
const MAX_LENGTH_FOR_TYPOS = 50;

/** Words that people leave out of a name, as in "The Alameda", "El Camino Real" and "Calle Luna". */
const OPTIONAL_WORDS = new Set([
  ...'THE OF EL LA DE DEL DOCTOR JUNIOR'.split(' '),
  ...SPANISH_STREET_TYPES,
]);

const INITIAL = /^[A-Z]$/;

function getTypoLimit(left: string, right: string, nameLength: number): number {
  if (nameLength < MIN_LENGTH_FOR_ONE_TYPO || nameLength > MAX_LENGTH_FOR_TYPOS) return 0;
  // The first letter keeps "Northfield" apart from "Southfield".
  return nameLength >= MIN_LENGTH_FOR_TWO_TYPOS && left[0] === right[0] ? 2 : 1;
}

/** The name spelled out, and as typed. */
function listOwnNames(street: StreetName): string[] {
  const { nameWords, typedWords, preDirectional, suffix, postDirectional } = street;
  const typedEndIndex = typedWords.length - (suffix ? 1 : 0) - (postDirectional ? 1 : 0);
  return [nameWords.join(''), typedWords.slice(preDirectional ? 1 : 0, typedEndIndex).join('')];
}

/** The name as the author of `other` may have meant it: abbreviated, with ordinals, or shortened. */
function listIntendedNames({ nameWords }: StreetName, other: StreetName): string[] {
  const isOptional = (word: string, index: number): boolean =>
    index < nameWords.length - 1 && (OPTIONAL_WORDS.has(word) || (index > 0 && INITIAL.test(word)));
  return [
    nameWords.map(word => (findSuffix(word) ?? findDirectional(word))?.abbreviation ?? word),
    nameWords.map(word => spellOrdinal(word) ?? word),
    nameWords.filter((word, index) => !isOptional(word, index) || other.nameWords.includes(word)),
  ].map(words => words.join(''));
}

/**
 * Spellings of `street` with each of `names`. A part that `other` lacks is omitted, abbreviated or
 * spelled out, because a misspelled part ("Terrce", "Nroth") stays within the other's name.
 */
function listSpellings(street: StreetName, names: string[], other: StreetName): string[] {
  const listOptions = (part: 'preDirectional' | 'suffix' | 'postDirectional'): string[] => {
    const word = street[part];
    return word && !other[part] ? ['', word.abbreviation, word.fullName] : [''];
  };
  const spellings = [
    listOptions('preDirectional'),
    names.filter(Boolean),
    listOptions('suffix'),
    listOptions('postDirectional'),
  ].reduce((prefixes, options) => prefixes.flatMap(prefix => options.map(text => prefix + text)));
  return [...new Set(spellings)];
}

function isSpellingOf(street: StreetName, intended: StreetName, nameLength: number): boolean {
  const intendedNames = [...listOwnNames(intended), ...listIntendedNames(intended, street)];
  const intendedSpellings = listSpellings(intended, intendedNames, street);
  return listSpellings(street, listOwnNames(street), intended).some(text =>
    intendedSpellings.some(intendedText =>
      isWithinTypos(text, intendedText, getTypoLimit(text, intendedText, nameLength)),
    ),
  );
}

/** True when the names differ only by typos, abbreviations, spaces or optional words. */
export function hasSimilarName(left: StreetName, right: StreetName): boolean {
  const nameLengths = [left, right].map(street =>
    Math.max(...listOwnNames(street).map(text => text.length)),
  );
  // One more than the shorter name, which may have lost a letter.
  const nameLength = Math.min(Math.max(...nameLengths), Math.min(...nameLengths) + 1);
  return isSpellingOf(left, right, nameLength) || isSpellingOf(right, left, nameLength);
}
