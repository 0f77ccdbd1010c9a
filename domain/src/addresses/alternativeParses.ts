import { STATE_NAMES_BY_CODE } from '../geography/states';
import { findDirectional, findSuffix, isNameWord, isPrimarySuffix } from './addressWords';
import { parseStreetName, type StreetName } from './streetName';

/** Bounds the number of alternative parses. */
const MAX_STREET_WORD_COUNT = 8;

/** True when `word` has the first letter of `fullWord` and some of the others, in order. */
function isContraction(word: string, fullWord: string): boolean {
  return /^[A-Z]{2,4}$/.test(word) && new RegExp(`^${[...word].join('.*')}`).test(fullWord);
}

/** Reads a local abbreviation ("Oak Bv", "Oak Pk", "Oak Tr") as the suffix of `other`, if it fits. */
function completeSuffix(street: StreetName, other: StreetName): StreetName {
  const { typedWords, suffix, postDirectional, nameWords } = street;
  const index = typedWords.length - (postDirectional ? 2 : 1);
  const fullName = other.suffix?.fullName;
  if (suffix || !fullName || nameWords.length < 2 || !isContraction(typedWords[index]!, fullName)) {
    return street;
  }
  return parseStreetName([...typedWords.slice(0, index), fullName, ...typedWords.slice(index + 1)]);
}

/** True when `words` can be a town or a remark after `street`, and not the rest of a longer name. */
function canFollowStreet(words: string[], street: StreetName, other: StreetName): boolean {
  if (!words.some(isNameWord) || words.some(word => /\d/.test(word))) return false;
  if (findDirectional(words[0])?.abbreviation === words[0]) return false;

  const suffix = street.suffix?.abbreviation;
  const isComplete =
    street.postDirectional ||
    isPrimarySuffix(suffix) ||
    (suffix && suffix === other.suffix?.abbreviation);
  if (!isComplete) {
    return !words.some(findSuffix) && street.typedWords.length >= other.nameWords.length;
  }
  const lastWord = words.at(-1)!;
  return !isPrimarySuffix(lastWord) || lastWord in STATE_NAMES_BY_CODE;
}

/**
 * The ways to read `street` that only a comparison with `other` can resolve. "Main St Springfield"
 * is Main St beside "Main St", but its key must stay apart like that of "Kings Highway Cutoff".
 */
export function listAlternativeParses(street: StreetName, other: StreetName): StreetName[] {
  const { typedWords } = street;
  const shorterStreets = typedWords
    .slice(1, MAX_STREET_WORD_COUNT + 1)
    .map((_word, index) => parseStreetName(typedWords.slice(0, index + 1)))
    .filter(shorterStreet =>
      canFollowStreet(typedWords.slice(shorterStreet.typedWords.length), shorterStreet, other),
    );
  return [street, ...shorterStreets]
    .map(alternative => completeSuffix(alternative, other))
    .filter(alternative => alternative !== street);
}
