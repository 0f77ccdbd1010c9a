import { STATE_NAMES_BY_CODE } from '../geography/states';
import { findDirectional, findSuffix, isPrimarySuffix, splitWords } from './addressWords';
import { endsWithRouteType } from './routeName';
import { countWordsThroughIdentifier } from './splitUnit';
import { UNIT_DESIGNATORS, UNIT_LABELS } from './unit';

const ZIP_CODE = /[ ,]\d{5}(?:[ -]?\d{4})?(?:[ ,]+(?:USA?|UNITED STATES))?$/;
const STATE_CODE = new RegExp(`[ ,](${Object.keys(STATE_NAMES_BY_CODE).join('|')})$`);
/** Unit labels that also begin names of cities, such as "Upper Darby". */
const CITY_PREFIXES = ['UPPER', 'LOWER', 'FRONT', 'COTTAGE'];

function trimSeparators(text: string): string {
  return text.replace(/[ ,]+$/, '');
}

/** The index of the route number, grid directional or suffix that ends the street; -1 if there is none. */
function findStreetEnd(words: string[]): number {
  const numberIndex = words.findIndex(word => /\d/.test(word));
  if (numberIndex >= 0) {
    const leadingWords = words.slice(0, numberIndex);
    if (endsWithRouteType(leadingWords)) return numberIndex;
    if ([...leadingWords, words[numberIndex + 1]].every(findDirectional)) return numberIndex + 1;
  }

  // After the first suffix, "ST" and the last word belong to the city: "St Helena", "Federal Way".
  const suffixIndexes = words
    .flatMap((word, index) => (index > 0 && isPrimarySuffix(word) ? [index] : []))
    .filter((index, rank) => rank === 0 || (words[index] !== 'ST' && index < words.length - 1));
  return suffixIndexes.pop() ?? words.findIndex((word, index) => index > 0 && findSuffix(word));
}

/** The number of `words` in the street and its unit; all of them if the city's start is unknown. */
function countWordsBeforeCity(words: string[]): number {
  let wordCount = findStreetEnd(words) + 1;
  if (wordCount === 0) return words.length;
  if (findSuffix(words[wordCount])?.abbreviation === 'EXT') wordCount++;
  if (findDirectional(words[wordCount])?.abbreviation === words[wordCount]) wordCount++;
  const nextWord = words[wordCount] ?? '';
  if (UNIT_DESIGNATORS.has(nextWord)) wordCount += 2;
  else if (UNIT_LABELS.has(nextWord) && !CITY_PREFIXES.includes(nextWord)) wordCount++;
  return Math.max(wordCount, countWordsThroughIdentifier(words));
}

/** True when five digits after `words` number a unit, a route or a grid street. */
function expectsNumber(words: string[]): boolean {
  const lastWord = words.at(-1)!;
  return (
    (UNIT_DESIGNATORS.has(lastWord) && lastWord !== 'FL') ||
    words.every(findDirectional) ||
    endsWithRouteType(words)
  );
}

/** Removes a ZIP code from a folded street, with its state and a city that no comma sets apart. */
export function removeLocality(text: string): string {
  const zipMatch = ZIP_CODE.exec(text);
  if (!zipMatch) return text;
  const textBeforeZip = trimSeparators(text.slice(0, zipMatch.index));
  if (expectsNumber(splitWords(textBeforeZip))) return text;

  const stateMatch = STATE_CODE.exec(textBeforeZip);
  if (!stateMatch) return textBeforeZip;
  const streetAndCity = trimSeparators(textBeforeZip.slice(0, stateMatch.index));
  if (streetAndCity.includes(',')) return streetAndCity;

  const words = splitWords(streetAndCity);
  const wordCount = countWordsBeforeCity(words);
  if (wordCount < words.length) return words.slice(0, wordCount).join(' ');
  // Without a city, the CT of "Oak Ct 06107" and the NE of "Oak St NE 20002" are not states.
  return (findSuffix(stateMatch[1]) ?? findDirectional(stateMatch[1]))
    ? textBeforeZip
    : streetAndCity;
}
