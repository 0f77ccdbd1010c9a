import { findDirectional, findSuffix, isNameWord, isPrimarySuffix } from './addressWords';
import { replaceNumberWords } from './numberWords';
import { endsWithRouteType, parseRouteName } from './routeName';
import { UNIT_DESIGNATORS, UNIT_LABELS } from './unit';

/** "E 300 S" or "300S". */
const GRID_STREET = /^(\D+ )?\d+ ?([NSEW]|NORTH|SOUTH|EAST|WEST)$/;
/** "2W", "B12" or "APT2", but not the "721", "5TH" or "300S" that may end a street's name. */
const LETTERED_UNIT = /^(([A-Z]|APT|UNIT|STE|SUITE|LOT)\d+[A-Z]?|\d[A-Z]|\d+[^\dNSEW])$/;

function isIdentifier(word = ''): boolean {
  return /\d|^[A-Z]$/.test(word);
}

function isUnitWord(word = ''): boolean {
  return isIdentifier(word) || UNIT_LABELS.has(word) || UNIT_DESIGNATORS.has(word);
}

/** The number of words up to and including the last identifier. */
export function countWordsThroughIdentifier(words: string[]): number {
  return words.map(isIdentifier).lastIndexOf(true) + 1;
}

/** Removes the town from "APT 2 WEST HARTFORD". "APT 2 WEST", "N ADAMS" and "5TH AVE" stay as they are. */
function removeTown(words: string[]): string[] {
  const wordCount = countWordsThroughIdentifier(words);
  const hasTown =
    !words.slice(0, wordCount).every(findDirectional) &&
    !isPrimarySuffix(words.at(-1)) &&
    words.slice(wordCount).some(word => isNameWord(word) && !isUnitWord(word));
  return hasTown ? words.slice(0, wordCount) : words;
}

/** True for "CABIN 4" and "HANGAR B", whose first word is in no table; false for "ROUTE 4". */
function isNamedUnit(words: string[]): boolean {
  const [name = '', identifier] = words;
  return (
    words.length === 2 &&
    isNameWord(name) &&
    isIdentifier(identifier) &&
    !findDirectional(identifier) &&
    !endsWithRouteType([name])
  );
}

/** True for "2ND FL", "SECOND FLOOR" and "GROUND FLOOR". */
function isFloor(words: string[]): boolean {
  return (
    words.length === 2 &&
    /^FL(OO)?R?$/.test(words[1]!) &&
    (isIdentifier(replaceNumberWords(words[0]!)) || words[0] === 'GROUND')
  );
}

/** The unit in a phrase after a comma, such as "APT 2", "REAR" or "SHADY ACRES LOT 4"; empty for a town. */
export function findUnitWords(phrase: string[]): string[] {
  const words = removeTown(phrase);
  if (words.join() === 'FL') return [];
  const isUnit =
    UNIT_DESIGNATORS.has(words[0]!) ||
    UNIT_LABELS.has(words.join('')) ||
    words.every(isUnitWord) ||
    isNamedUnit(words) ||
    isFloor(words);
  if (isUnit) return words;
  const startIndex = words.findIndex(
    (word, index) => UNIT_DESIGNATORS.has(word) && isIdentifier(words[index + 1]),
  );
  return startIndex < 0 ? [] : words.slice(startIndex);
}

/** True when `words` end in a suffix or a route number, with or without a directional, or are a grid street. */
function isCompleteStreet(words: string[], isSuffix: (word?: string) => unknown): boolean {
  if (GRID_STREET.test(words.join(' '))) return true;
  const coreWords = findDirectional(words.at(-1)) ? words.slice(0, -1) : words;
  const [leadingWords, lastWord] = [coreWords.slice(0, -1), coreWords.at(-1)];
  // "E Avenue" continues with its letter or number, unlike "E Street".
  if (leadingWords.every(word => word.length === 1 && findDirectional(word))) {
    return leadingWords.length > 0 && findSuffix(lastWord)?.abbreviation === 'ST';
  }
  return (
    Boolean(isSuffix(lastWord)) ||
    (isIdentifier(lastWord) && parseRouteName(coreWords.join(' ')) !== null)
  );
}

/** True for "ROUTE 2" and "ROUTE # 2"; false for "WASHINGTON # 2" and "WASHINGTON APT 2". */
function continuesRoute(streetWords: string[], word: string): boolean {
  const isNumberSign = (word === '#' || word === 'NO') && !isNameWord(streetWords.at(-1)!);
  return (isIdentifier(word) || isNumberSign) && endsWithRouteType(streetWords);
}

function isUnitStart(words: string[], index: number): boolean {
  const word = words[index]!;
  if (index === 0 || findDirectional(word)) return false;
  if (!isUnitWord(word) && !isUnitWord(words[index + 1])) return false;

  const [streetWords, unitWords] = [words.slice(0, index), words.slice(index)];
  if (isFloor(unitWords)) return true;
  if (streetWords.every(findDirectional) || continuesRoute(streetWords, word)) return false;
  const followsPrimarySuffix = isCompleteStreet(streetWords, isPrimarySuffix);
  if (UNIT_DESIGNATORS.has(word)) {
    // "Wood Lot Path" and "Dam Site Loop" have no unit.
    const nextWord = replaceNumberWords(unitWords[1] ?? '');
    const continuesName = isNameWord(nextWord) || findSuffix(nextWord);
    return nextWord !== '' && (isUnitWord(nextWord) || !continuesName || followsPrimarySuffix);
  }
  if (UNIT_LABELS.has(word)) return followsPrimarySuffix && unitWords.every(isUnitWord);
  if (!isIdentifier(word)) return followsPrimarySuffix && isNamedUnit(unitWords);

  if (isCompleteStreet(streetWords, findSuffix)) return unitWords.every(isUnitWord);
  // "Broadway 2A" has a unit; "Avenue J8" has none.
  return streetWords.some(isNameWord) && LETTERED_UNIT.test(unitWords.join(''));
}

/** Splits the words after the house number into the street and a unit typed after it. */
export function splitUnit(words: string[]): { streetWords: string[]; unitWords: string[] } {
  const startIndex = isPrimarySuffix(words.at(-1))
    ? -1
    : words.findIndex((_word, index) => isUnitStart(words, index));
  return startIndex < 0
    ? { streetWords: words, unitWords: [] }
    : { streetWords: words.slice(0, startIndex), unitWords: removeTown(words.slice(startIndex)) };
}
