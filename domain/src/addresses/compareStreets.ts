import { findDirectional, isPrimarySuffix } from './addressWords';
import { listAlternativeParses } from './alternativeParses';
import { hasSimilarName } from './hasSimilarName';
import { isWithinTypos } from './isWithinTypos';
import { memoizeByText } from './memoizeByText';
import type { StreetName } from './streetName';

/**
 * `similar`: equal except for a typo, a missing suffix or directional, or a town after the street.
 * `distinct`: one part tells them apart, as in "N Main" and "S Main" or "Route 2" and "Route 302".
 * `unrelated`: other names, which may still be two names of one road.
 */
export type StreetRelation = 'similar' | 'distinct' | 'unrelated';

function hasRouteSystem({ routeSystem }: StreetName): boolean {
  return routeSystem !== undefined && routeSystem !== 'unspecified';
}

export function hasOtherRouteSystem(left: StreetName, right: StreetName): boolean {
  return left.routeSystem !== right.routeSystem && hasRouteSystem(left) && hasRouteSystem(right);
}

/** The numbers and letters that enumerate streets: "5" of "5th St", "B" of "Avenue B". */
function getEnumerator({ nameWords, routeSystem }: StreetName): string {
  const numbers = nameWords.filter(word => /\d/.test(word));
  if (numbers.length > 0) return numbers.join(' ').replace(/[A-Z]{2,}/g, '');
  const lastWord = nameWords.at(-1) ?? '';
  return lastWord.length <= (routeSystem ? 2 : 1) ? lastWord : '';
}

function hasOtherEnumerator(left: StreetName, right: StreetName): boolean {
  const [leftEnumerator, rightEnumerator] = [getEnumerator(left), getEnumerator(right)];
  if (!leftEnumerator || !rightEnumerator || leftEnumerator === rightEnumerator) return false;
  // A typo leaves a part of a spelled number: "Twnety First" gives 1.
  const mayBeMisspelled =
    /\d/.test(leftEnumerator + rightEnumerator) &&
    left.nameWords.length !== right.nameWords.length &&
    !/\d/.test([left.typedWords, right.typedWords].join());
  return !mayBeMisspelled;
}

/** Includes the directionals in a name, as in "North St" and "W South Temple". */
function listDirectionals({ preDirectional, nameWords, postDirectional }: StreetName): string[] {
  return [
    preDirectional,
    ...nameWords.map(word => (word.length > 1 ? findDirectional(word) : undefined)),
    postDirectional,
  ].flatMap(word => word?.abbreviation ?? []);
}

function hasOtherDirectional(left: StreetName, right: StreetName): boolean {
  // "E 400 N" crosses "N 400 E".
  if (
    left.postDirectional &&
    right.postDirectional &&
    left.postDirectional !== right.postDirectional
  ) {
    return true;
  }
  const [leftWords, rightWords] = [listDirectionals(left), listDirectionals(right)];
  return (
    leftWords.join('') !== rightWords.join('') &&
    leftWords.some(word => !rightWords.includes(word)) &&
    rightWords.some(word => !leftWords.includes(word))
  );
}

/** True for a route, and for the "N 500 W" that stands for "N County Road 500 W". */
function canBeRoute(street: StreetName): boolean {
  const hasRoadSuffix = ['RD', 'HWY', undefined].includes(street.suffix?.abbreviation);
  return street.routeSystem !== undefined || (hasRoadSuffix && /\d/.test(getEnumerator(street)));
}

/** True for "Spring Hill" against "Spring Hill Rd" or "Springhill Rd": the apparent suffix ends the name. */
function isMissingSuffix(street: StreetName, other: StreetName): boolean {
  // "112th St Ct" is the next street after "112th St".
  if (/^\d+$/.test(street.nameWords.join(''))) return false;
  const { fullName } = street.suffix!;
  const lastNameWord = other.nameWords.at(-1)!;
  return (
    (lastNameWord.endsWith(fullName) || isWithinTypos(fullName, lastNameWord, 1)) &&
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

function compareAsParsed(left: StreetName, right: StreetName): StreetRelation {
  if (hasOtherEnumerator(left, right) || hasOtherRouteSystem(left, right)) return 'distinct';

  const relationIfSameName = hasOtherDirectional(left, right) ? 'distinct' : 'similar';
  if ((left.routeSystem || right.routeSystem) && canBeRoute(left) && canBeRoute(right)) {
    const isOneOld = left.nameWords.includes('OLD') !== right.nameWords.includes('OLD');
    if (!isOneOld) return relationIfSameName;
    if (left.routeSystem && right.routeSystem) return 'distinct';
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

function hasSimilarReading(street: StreetName, other: StreetName): boolean {
  return listAlternativeParses(street, other).some(
    alternative => compareAsParsed(alternative, other) === 'similar',
  );
}

function compareReadings(left: StreetName, right: StreetName): StreetRelation {
  const relation = compareAsParsed(left, right);
  const isSimilar =
    relation === 'similar' || hasSimilarReading(left, right) || hasSimilarReading(right, left);
  return isSimilar ? 'similar' : relation;
}

/** Compares the streets of two nearby records. The result does not depend on their order. */
export const compareStreets = memoizeByText(
  (left: StreetName, right: StreetName) => `${left.typedWords.join()} ${right.typedWords.join()}`,
  compareReadings,
);
