import { STATE_NAMES_BY_CODE } from '../geography/states';
import { findDirectional, findSuffix, isPrimarySuffix, splitWords } from './addressWords';
import { endsWithRouteType } from './routeName';
import { isUnitPhrase } from './unit';

const STATE_AND_ZIP = new RegExp(
  `[ ,]+(?:${Object.keys(STATE_NAMES_BY_CODE).join('|')})[ ,]+\\d{5}(?:-?\\d{4})?$`,
);

/** The index of the route number or suffix that ends the street; -1 if there is none. */
function findStreetEnd(words: string[]): number {
  const routeIndex = words.findIndex(
    (word, index) => /\d/.test(word) && endsWithRouteType(words.slice(0, index)),
  );
  if (routeIndex >= 0) return routeIndex;

  // After the first suffix, "ST" and the last word belong to the city: "St Helena", "Federal Way".
  const suffixIndexes = words
    .flatMap((word, index) => (index > 0 && isPrimarySuffix(word) ? [index] : []))
    .filter((index, rank) => rank === 0 || (words[index] !== 'ST' && index < words.length - 1));
  return suffixIndexes.pop() ?? words.findIndex((word, index) => index > 0 && findSuffix(word));
}

/** Removes "BARRE VT 05641" from a folded street that no comma separates from the city. */
export function removeLocality(text: string): string {
  const match = /\d{4}$/.test(text) && STATE_AND_ZIP.exec(text);
  if (!match) return text;
  const streetAndCity = text.slice(0, match.index);
  const words = splitWords(streetAndCity);
  let wordCount = streetAndCity.includes(',') ? 0 : findStreetEnd(words) + 1;
  if (wordCount === 0) return streetAndCity;

  if (findSuffix(words[wordCount])?.abbreviation === 'EXT') wordCount++;
  if (findDirectional(words[wordCount])?.abbreviation === words[wordCount]) wordCount++;
  wordCount += [2, 1].find(length => isUnitPhrase(words.slice(wordCount, wordCount + length))) ?? 0;
  return words.slice(0, wordCount).join(' ');
}
