import { findDirectional, findSuffix, isPrimarySuffix, type StandardWord } from './addressWords';
import { replaceNumberWords } from './numberWords';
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
  ['CLL', 'CALLE'],
  ['CAM', 'CAMINO'],
  ['AVENIDA', 'AVENUE'],
]);

/** Spellings of several words, each with its standard form. */
const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  // A quadrant in two words.
  [/^([NS]) ([EW])(?= \S+ )/, '$1$2'],
  [/ ([NS])(?:ORTH|OUTH)? ([EW])(?:AST|EST)?$/, ' $1$2'],
  // A grid street: "300S" and "300 South St".
  [/^((?:\S+ )?\d+)([NSEW])\b/, '$1 $2'],
  [/(\d (?:[NSEW]|NORTH|SOUTH|EAST|WEST)) ST(?:REET)?$/, '$1'],
  [
    /\b(?:REV )?(?:DR |DOCTOR )?M(?:ARTIN)? ?L(?:UTHER)? ?K(?:ING)?(?: JR| JUNIOR)?\b/,
    'MARTIN LUTHER KING',
  ],
];

function expandNameWord(word: string, index: number, words: string[]): string {
  const isLastWord = index === words.length - 1;
  // The letter of "Avenue N" is not a direction.
  if (isLastWord && word.length === 1) return word;
  return (
    (isLastWord ? undefined : LEADING_ABBREVIATIONS.get(word)) ??
    (findDirectional(word) ?? findSuffix(word))?.fullName ??
    word.replace(/^0+(?=\d)/, '').replace(/^JR$/, 'JUNIOR')
  );
}

/** Parses the words of a street without its house number and unit. */
export function parseStreetName(typedWords: string[]): StreetName {
  const text = PHRASE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    replaceNumberWords(typedWords.join(' ').replace(/^([NS][EW]?|[EW])(?=\d)/, '$1 ')),
  );
  const route = parseRouteName(text);
  const words = (route?.text ?? text).split(' ').filter(word => word !== '' && word !== '#');

  // A directional with nothing but a suffix is the name: "E St", "North Ave", "Avenue N".
  const takeDirectional = (index: number): StandardWord | undefined => {
    const directional = findDirectional(words[index]);
    const isName = words.length === 1 || (words.length === 2 && isPrimarySuffix(words[1 - index]));
    if (!directional || isName) return undefined;
    words.splice(index, 1);
    return directional;
  };
  const isDirectionalPair = words.length === 2 && words.every(findDirectional);
  const isLetteredRoute = route && /(ROUTE|ROAD) [NSEW]$/.test(route.text);
  const postDirectional =
    isDirectionalPair || isLetteredRoute ? undefined : takeDirectional(words.length - 1);
  const preDirectional = takeDirectional(0);
  const suffix = words.length > 1 ? findSuffix(words.at(-1)) : undefined;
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
