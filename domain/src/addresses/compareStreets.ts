import { findDirectional, findSuffix, isPrimarySuffix, type StandardWord } from './addressWords';
import { isWithinTypos } from './isWithinTypos';
import type { StreetName } from './streetName';

/**
 * `similar`: equal except for a typo, a missing suffix or a missing directional.
 * `distinct`: one part tells them apart, as in "N Main" and "S Main" or "Route 2" and "Route 302".
 * `unrelated`: other names, which may still be two names of one road.
 */
export type StreetRelation = 'similar' | 'distinct' | 'unrelated';

const MIN_LENGTH_FOR_ONE_TYPO = 3;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
/** The edit distance takes quadratic time, and no real name is this long. */
const MAX_LENGTH_FOR_TYPOS = 50;

export function hasOtherRouteSystem(left: StreetName, right: StreetName): boolean {
  const systems = [left.routeSystem, right.routeSystem];
  return systems[0] !== systems[1] && systems.every(system => system && system !== 'unspecified');
}

/** The numbers and letters that enumerate streets: "5" of "5th St", "B" of "Avenue B". */
function getEnumerator({ nameWords, routeSystem }: StreetName): string {
  const numbers = nameWords.filter(word => /\d/.test(word));
  if (numbers.length > 0) return numbers.join(' ').replace(/[A-Z]{2,}/g, '');
  const lastWord = nameWords[nameWords.length - 1] ?? '';
  return lastWord.length <= (routeSystem ? 2 : 1) ? lastWord : '';
}

function listDirectionals({ preDirectional, postDirectional }: StreetName): StandardWord[] {
  return [preDirectional, postDirectional].filter(word => word !== undefined);
}

function hasOtherDirectional(left: StreetName, right: StreetName): boolean {
  const [leftWords, rightWords] = [listDirectionals(left), listDirectionals(right)];
  return (
    leftWords.some(word => !rightWords.includes(word)) &&
    rightWords.some(word => !leftWords.includes(word))
  );
}

function getTypoLimit(left: string, right: string, nameLength: number): number {
  if (nameLength < MIN_LENGTH_FOR_ONE_TYPO || nameLength > MAX_LENGTH_FOR_TYPOS) return 0;
  // The first letter keeps "Northfield" apart from "Southfield".
  return nameLength >= MIN_LENGTH_FOR_TWO_TYPOS && left[0] === right[0] ? 2 : 1;
}

/** The name spelled out, abbreviated and as typed. */
function listNameSpellings(street: StreetName): string[] {
  const { nameWords, typedWords, preDirectional, suffix, postDirectional } = street;
  const typedEndIndex = typedWords.length - (suffix ? 1 : 0) - (postDirectional ? 1 : 0);
  return [
    nameWords.join(''),
    nameWords
      .map(word => (findSuffix(word) ?? findDirectional(word))?.abbreviation ?? word)
      .join(''),
    typedWords.slice(preDirectional ? 1 : 0, typedEndIndex).join(''),
  ].filter(Boolean);
}

/**
 * Spellings of `street` to compare with `other`. A part that `other` lacks is omitted, abbreviated
 * or spelled out, because a misspelled part ("Terrce", "Nroth") stays within the other's name.
 */
function listSpellings(street: StreetName, other: StreetName): string[] {
  const listOptions = (part: 'preDirectional' | 'suffix' | 'postDirectional'): string[] => {
    const word = street[part];
    return word && !other[part] ? ['', word.abbreviation, word.fullName] : [''];
  };
  const spellings = [
    listOptions('preDirectional'),
    listNameSpellings(street),
    listOptions('suffix'),
    listOptions('postDirectional'),
  ].reduce((prefixes, options) => prefixes.flatMap(prefix => options.map(text => prefix + text)));
  return [...new Set(spellings)];
}

function hasSimilarName(left: StreetName, right: StreetName): boolean {
  const nameLengths = [left, right].map(street =>
    Math.max(0, ...listNameSpellings(street).map(text => text.length)),
  );
  // One more than the shorter name, which may have lost a letter.
  const nameLength = Math.min(Math.max(...nameLengths), Math.min(...nameLengths) + 1);
  const rightSpellings = listSpellings(right, left);
  return listSpellings(left, right).some(leftText =>
    rightSpellings.some(rightText =>
      isWithinTypos(leftText, rightText, getTypoLimit(leftText, rightText, nameLength)),
    ),
  );
}

/** True for "Spring Hill" against "Spring Hill Rd": the apparent suffix ends the name. */
function isMissingSuffix(street: StreetName, other: StreetName): boolean {
  const { fullName } = street.suffix!;
  return (
    isWithinTypos(fullName, other.nameWords[other.nameWords.length - 1]!, 1) &&
    hasSimilarName(
      {
        ...street,
        nameWords: [...street.nameWords, fullName],
        typedWords: [...street.typedWords, ''],
      },
      other,
    )
  );
}

/** True for "Fair Rad" against "Fair Rd": the typo happens to spell a rare suffix. */
function isMisspelledSuffix(street: StreetName, other: StreetName): boolean {
  const typedSuffix =
    street.typedWords[street.typedWords.length - (street.postDirectional ? 2 : 1)] ?? '';
  const { fullName } = other.suffix!;
  return (
    !isPrimarySuffix(typedSuffix) &&
    isPrimarySuffix(fullName) &&
    isWithinTypos(typedSuffix, fullName, 1)
  );
}

export function compareStreets(left: StreetName, right: StreetName): StreetRelation {
  const [leftEnumerator, rightEnumerator] = [getEnumerator(left), getEnumerator(right)];
  if (leftEnumerator && rightEnumerator && leftEnumerator !== rightEnumerator) return 'distinct';
  if (hasOtherRouteSystem(left, right)) return 'distinct';

  const relationIfSameName = hasOtherDirectional(left, right) ? 'distinct' : 'similar';
  if (left.routeSystem && right.routeSystem) {
    const isOneOld = left.nameWords.includes('OLD') !== right.nameWords.includes('OLD');
    return isOneOld ? 'distinct' : relationIfSameName;
  }
  if (left.suffix && right.suffix && left.suffix.abbreviation !== right.suffix.abbreviation) {
    if (isMissingSuffix(left, right) || isMissingSuffix(right, left)) return relationIfSameName;
    if (!hasSimilarName(left, right)) return 'unrelated';
    return isMisspelledSuffix(left, right) || isMisspelledSuffix(right, left)
      ? relationIfSameName
      : 'distinct';
  }
  return hasSimilarName(left, right) ? relationIfSameName : 'unrelated';
}
