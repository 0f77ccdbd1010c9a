import {
  findDirectional,
  findSuffix,
  isPrimarySuffix,
  SPANISH_STREET_TYPES,
  splitWords,
} from './addressWords';
import { listRangeNumbers } from './compareHouseNumbers';
import { isWithinTypos } from './isWithinTypos';
import { parseRouteName } from './routeName';
import { splitUnit } from './splitUnit';

/** "N6W23001", "W180 N8085", "N 1234" and "27W123", as used in Wisconsin and Illinois. */
const GRID_NUMBER =
  /^(?:[NSEW] ?\d+[ -]?[NSEW] ?\d+|[NSEW] \d{3,}(?! [NSEW] )|\d*[NSEW]\d+)[A-Z]?[ ,]+/;

/** "B12" and "AB-12": a block and a lot, as used in Puerto Rico and in planned communities. */
const BLOCK_AND_LOT = /^[A-Z]{1,2}-?\d+[ ,]+/;

const STANDARD_NUMBER = new RegExp(
  '^(?:# |NO )?(\\d+)' +
    '(?: ?(?:[-/]|AND) ?(\\d+)(?=[A-Z]?[ ,]))*' + // end of a range
    '(?:[ -](\\d/\\d))?' + // fraction
    '([A-Z]?)' + // letter
    '(?:[ ,-]+|$)',
);

/** "12, 14, 16 MAIN ST", of which the first number identifies the building. */
const NUMBER_LIST = /^(\d+[A-Z]?)(?:, ?\d+[A-Z]?)+ (.+)$/;

/** A detached letter before a street name. It is no directional, and no initial as in "O Brien" or "J B Hunt". */
const DETACHED_LETTER = /^(?![NSEWO])([A-Z])[ ,]+(?![^NSEW\d] )(?=[^ ,])/;

interface HouseNumberSplit {
  houseNumber: string | null;
  remainder: string;
}

function isRoute(text: string): boolean {
  return parseRouteName(splitWords(text).join(' ')) !== null;
}

function listStreetWords(text: string): string[] {
  return splitUnit(splitWords(text.split(',')[0]!)).streetWords;
}

/** False for the "ST NW" of "12 A ST NW", where the word before `text` is itself the name. */
function hasStreetName(text: string): boolean {
  const words = listStreetWords(text);
  if (words.every(findDirectional)) return false;
  const startsWithSuffix = isPrimarySuffix(words[0]) || isWithinTypos(words[0]!, 'STREET', 1);
  return !startsWithSuffix || words.slice(1).some(findSuffix) || isRoute(text);
}

/** Completes an abbreviated range end: "1234-36" ends at 1236. The 3 of "731-3" may be an entrance. */
function formatRangeEnd(start: string, end: string): string {
  if (end.length === 1) return end;
  const completedEnd = start.slice(0, Math.max(0, start.length - end.length)) + end;
  return listRangeNumbers(`${start}-${completedEnd}`).length > 0 ? completedEnd : end;
}

function splitAlphanumericNumber(line: string): HouseNumberSplit | null {
  const gridMatch = GRID_NUMBER.exec(line);
  const numberText = (gridMatch ?? BLOCK_AND_LOT.exec(line))?.[0];
  if (!numberText) return null;

  const remainder = line.slice(numberText.length);
  const words = listStreetWords(remainder);
  const isAddress =
    SPANISH_STREET_TYPES.includes(words[0]!) ||
    ((gridMatch || words.some(findSuffix)) && hasStreetName(remainder) && !isRoute(line));
  return isAddress ? { houseNumber: numberText.replace(/\W/g, ''), remainder } : null;
}

function splitStandardNumber(typedLine: string): HouseNumberSplit | null {
  const line = typedLine
    .replace(/^\d+(?=[A-Z]{3})/, '$& ') // "12MAIN ST"
    .replace(/^(\d\d?),(?=\d{3} )/, '$1') // "1,200 MAIN ST"
    .replace(/^ONE (?!MILE)/, '1 ')
    .replace(NUMBER_LIST, (text, firstNumber: string, street: string) =>
      hasStreetName(street) ? `${firstNumber} ${street}` : text,
    );
  const match = STANDARD_NUMBER.exec(line);
  if (!match) return null;

  const [matchedText, digits, rangeEnd, fraction] = match;
  let letter = match[4]!;
  let remainder = line.slice(matchedText.length);
  const letterMatch = letter ? null : DETACHED_LETTER.exec(remainder);
  if (letterMatch && hasStreetName(remainder.slice(letterMatch[0].length)) && !isRoute(remainder)) {
    letter = letterMatch[1]!;
    remainder = remainder.slice(letterMatch[0].length);
  }

  const start = digits!.replace(/^0+(?=\d)/, '');
  const houseNumber =
    start +
    (rangeEnd ? `-${formatRangeEnd(start, rangeEnd)}` : '') +
    (fraction ? `+${fraction}` : '') +
    letter;
  return { houseNumber: houseNumber === '0' ? null : houseNumber, remainder };
}

/** Splits the house number from a folded street line. The number 0 is none. */
export function splitHouseNumber(line: string): HouseNumberSplit {
  return (
    splitAlphanumericNumber(line) ??
    splitStandardNumber(line) ?? { houseNumber: null, remainder: line }
  );
}
