import {
  findDirectional,
  findSuffix,
  foldText,
  isPrimarySuffix,
  replaceOrdinals,
} from './addressWords';
import { endsWithRouteType } from './routeName';

/** Words that introduce a unit's identifier and are not part of it. */
const DESIGNATORS = new Set(
  (
    '# APT APARTMENT UNIT STE SUITE RM ROOM LOT SPC SPACE SITE TRLR TRAILER BLDG BUILDING ' +
    'FL FLR FLOOR DEPT NO NUM NUMBER'
  ).split(' '),
);

/** Words that identify a unit on their own. The first of each list is the standard spelling. */
const LABELS = new Map(
  [
    ['BASEMENT', 'BSMT'],
    ['FRONT', 'FRNT'],
    ['LOWER', 'LOWR', 'DOWNSTAIRS'],
    ['UPPER', 'UPPR', 'UPSTAIRS'],
    ['OFFICE', 'OFC'],
    ['PENTHOUSE', 'PH'],
    ['GARAGE', 'GAR'],
    ['REAR'],
    ['SIDE'],
    ['BARN'],
    ['SHED'],
  ].flatMap(spellings => spellings.map(spelling => [spelling, spellings[0]!] as const)),
);

const PLACEHOLDER = /^(N\/A|NONE|NULL|#)$/;

/** The identifier of a unit: "Apt 2-B", "Unit 2b" and "#02B" all give "2 B". Empty for no unit. */
export function normalizeUnit(unit: string): string {
  const text = foldText(unit);
  if (PLACEHOLDER.test(text)) return '';
  const words = replaceOrdinals(text).match(/\d\/\d\b|\d+|[^\d ,/-]+/g) ?? [];
  const identifiers = words.filter(word => !DESIGNATORS.has(word));
  return (identifiers.length > 0 ? identifiers : words)
    .map(word => LABELS.get(word) ?? word.replace(/^0+(?=\d)/, ''))
    .join(' ');
}

function isIdentifier(word = ''): boolean {
  return /\d|^[A-Z]$/.test(word);
}

/** True for "APT 2", "2B" or "REAR"; false for a city, a state or a ZIP code ("FL 32885"). */
export function isUnitPhrase(words: string[]): boolean {
  if (/^(FL )?\d{5}( \d{4})?$|^FL$/.test(words.join(' '))) return false;
  const [firstWord = ''] = words;
  if (DESIGNATORS.has(firstWord)) return true;
  return words.every(word => isIdentifier(word) || LABELS.has(word) || DESIGNATORS.has(word));
}

/** True when `words` end in a suffix or a route number, with or without a directional. */
function isCompleteStreet(words: string[], isSuffix: (word?: string) => unknown): boolean {
  const coreWords = findDirectional(words[words.length - 1]) ? words.slice(0, -1) : words;
  const lastWord = coreWords[coreWords.length - 1];
  if (coreWords.slice(0, -1).every(word => word.length === 1 && findDirectional(word)))
    return false;
  return (
    Boolean(isSuffix(lastWord)) ||
    (isIdentifier(lastWord) && endsWithRouteType(coreWords.slice(0, -1)))
  );
}

function isUnitStart(words: string[], index: number): boolean {
  const word = words[index]!;
  const isFloor = index === words.length - 2 && /^FL(OO)?R?$/.test(words[index + 1]!);
  if (isFloor && index > 0) return isIdentifier(replaceOrdinals(word)) || word === 'GROUND';
  if (!DESIGNATORS.has(word) && !LABELS.has(word) && !isIdentifier(word)) return false;

  const streetWords = words.slice(0, index);
  if (streetWords.every(findDirectional) || endsWithRouteType(streetWords)) return false;
  if (DESIGNATORS.has(word)) return index < words.length - 1;
  if (findDirectional(word) || !isUnitPhrase(words.slice(index))) return false;
  return isCompleteStreet(streetWords, LABELS.has(word) ? isPrimarySuffix : findSuffix);
}

/** Splits the words after the house number into the street and a unit typed after it. */
export function splitUnit(words: string[]): { streetWords: string[]; unitWords: string[] } {
  const startIndex = isPrimarySuffix(words[words.length - 1])
    ? -1
    : words.findIndex((_word, index) => isUnitStart(words, index));
  return startIndex < 0
    ? { streetWords: words, unitWords: [] }
    : { streetWords: words.slice(0, startIndex), unitWords: words.slice(startIndex) };
}

const LEADING_UNIT = new RegExp(
  `^((?:(?:${[...DESIGNATORS].join('|')}) )+[^ ,]+)[ ,-]+(\\d+[A-Z]? .+)$`,
);

/** Rewrites the folded line "APT 2, 12 MAIN ST" as "12 MAIN ST, APT 2". */
export function moveLeadingUnit(line: string): string {
  return line.replace(LEADING_UNIT, '$2, $1');
}
