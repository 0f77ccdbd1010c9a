import { isWithinTypos } from './isWithinTypos';
import type { StreetName } from './streetName';

const MIN_LENGTH_FOR_TYPO = 4;
const CONNECTING_WORDS = new Set('THE OF AT ON IN BY NEAR OVER AND'.split(' '));
/** The parser expands the "St" of "Main St bridge" as it does that of "St Paul". */
const SUFFIXES_BY_TITLE = new Map([
  ['SAINT', 'STREET'],
  ['DOCTOR', 'DRIVE'],
]);

function listWords({ preDirectional, nameWords, suffix, postDirectional }: StreetName): string[] {
  return [preDirectional, suffix, postDirectional]
    .flatMap(word => word?.fullName ?? [])
    .concat(nameWords.map(word => SUFFIXES_BY_TITLE.get(word) ?? word))
    .filter(word => !CONNECTING_WORDS.has(word));
}

function isSameWord(left: string, right: string): boolean {
  const mayHaveTypo =
    Math.max(left.length, right.length) >= MIN_LENGTH_FOR_TYPO && !/\d/.test(left + right);
  return isWithinTypos(left, right, mayHaveTypo ? 1 : 0);
}

function includesWords(words: string[], otherWords: string[]): boolean {
  return otherWords.every(otherWord => words.some(word => isSameWord(word, otherWord)));
}

/**
 * Compares two lines without a house number. False when each has a word that the other lacks:
 * "Mill Rd bridge" may be "Mill Rd" or "Bridge on Mill Road", but not "Mill Rd culvert".
 */
export function canNameSameSite(left: StreetName, right: StreetName): boolean {
  const [leftWords, rightWords] = [listWords(left), listWords(right)];
  return includesWords(leftWords, rightWords) || includesWords(rightWords, leftWords);
}
