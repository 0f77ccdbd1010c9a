import {
  findDirectional,
  findSuffix,
  isPrimarySuffix,
  replaceOrdinals,
  type StandardWord,
} from './addressWords';
import { parseRouteName, type RouteSystem } from './routeName';

export interface StreetName {
  preDirectional: StandardWord | undefined;
  /** The words between the directional and the suffix, with abbreviations spelled out. */
  nameWords: string[];
  suffix: StandardWord | undefined;
  postDirectional: StandardWord | undefined;
  routeSystem: RouteSystem | undefined;
  /** Every word as typed, for the typo check. */
  typedWords: string[];
}

/** Abbreviations that have another meaning, or none, as the last word of a name. */
const LEADING_ABBREVIATIONS = new Map([
  ['ST', 'SAINT'],
  ['STE', 'SAINTE'],
  ['DR', 'DOCTOR'],
  ['GEN', 'GENERAL'],
]);

const NAME_ABBREVIATIONS = new Map([
  ['JR', 'JUNIOR'],
  ['MLK', 'MARTINLUTHERKING'],
]);

function expandNameWord(word: string, index: number, words: string[]): string {
  const isLastWord = index === words.length - 1;
  return (
    (isLastWord
      ? undefined
      : (LEADING_ABBREVIATIONS.get(word) ?? findDirectional(word)?.fullName)) ??
    NAME_ABBREVIATIONS.get(word) ??
    findSuffix(word)?.fullName ??
    word.replace(/^0+(?=\d)/, '')
  );
}

/** Parses the words of a street without its house number and unit. */
export function parseStreetName(typedWords: string[]): StreetName {
  const text = replaceOrdinals(typedWords.join(' '))
    .replace(/^([NS]) ([EW])(?= \S+ )| ([NS]) ([EW])$/, ' $1$2$3$4')
    .trim();
  const route = parseRouteName(text);
  const words = (route?.text ?? text).split(' ').filter(word => word !== '' && word !== '#');

  // A directional beside a lone suffix is the name: "E St", "North Ave", "Avenue N".
  const takeDirectional = (index: number): StandardWord | undefined => {
    const directional = findDirectional(words[index]);
    const isName = words.length === 1 || (words.length === 2 && isPrimarySuffix(words[1 - index]));
    if (!directional || isName) return undefined;
    words.splice(index, 1);
    return directional;
  };
  const isDirectionalPair = words.length === 2 && words.every(findDirectional);
  const postDirectional = isDirectionalPair ? undefined : takeDirectional(words.length - 1);
  const preDirectional = takeDirectional(0);
  const suffix = words.length > 1 ? findSuffix(words[words.length - 1]) : undefined;
  if (suffix) words.pop();

  return {
    preDirectional,
    nameWords: words.map(expandNameWord),
    suffix,
    postDirectional,
    routeSystem: route?.system,
    typedWords,
  };
}

/** "N MAIN ST". The name has no spaces, so that "Mc Kay" equals "McKay". */
export function formatStreetKey(street: StreetName): string {
  return [
    street.preDirectional?.abbreviation,
    street.nameWords.join(''),
    street.suffix?.abbreviation,
    street.postDirectional?.abbreviation,
  ]
    .filter(Boolean)
    .join(' ');
}
