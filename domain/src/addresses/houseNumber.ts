import { findDirectional, isPrimarySuffix, splitWords } from './addressWords';
import { splitUnit } from './unit';

/** A wider span, such as "37-98", is a hyphenated house number and not a range. */
const MAX_RANGE_SPAN = 20;

/** "N6W23001", "W180 N8085" and "27W123", as used in Wisconsin and Illinois. */
const GRID_NUMBER = /^([NSEW]\d+(?: ?[NSEW]\d+)?|\d+[NSEW]\d+)[ ,]+(?=\S)/;

const STANDARD_NUMBER = new RegExp(
  '^(?:# |NO )?(\\d+)' +
    '(?: ?(?:-|AND) ?(\\d+)(?=[ ,]))?' + // end of a range
    '(?:[ -](\\d/\\d))?' + // fraction
    '(?:-?([A-Z]))?' + // letter
    '(?:[ ,-]+|$)',
);

/** A detached letter before a street name. N, S, E and W are directionals; "I 89" is a route. */
const DETACHED_LETTER = /^([A-DF-HJKM])[ ,]+(?=\S)/;

interface HouseNumberSplit {
  houseNumber: string | null;
  remainder: string;
}

/** Completes an abbreviated range end: "1234-36" ends at 1236. */
function formatRangeEnd(start: string, end: string): string {
  const completedEnd = start.slice(0, Math.max(0, start.length - end.length)) + end;
  return listRangeNumbers(`${start}-${completedEnd}`).length > 0 ? completedEnd : end;
}

/** False for the "ST NW" of "12 A ST NW", where the letter is itself the name. */
function hasStreetName(text: string): boolean {
  return splitUnit(splitWords(text.split(',')[0]!)).streetWords.some(
    word => !isPrimarySuffix(word) && !findDirectional(word),
  );
}

/** Splits the house number from a folded street line. The number 0 is none. */
export function splitHouseNumber(line: string): HouseNumberSplit {
  const gridMatch = GRID_NUMBER.exec(line);
  if (gridMatch) {
    return {
      houseNumber: gridMatch[1]!.replace(' ', ''),
      remainder: line.slice(gridMatch[0].length),
    };
  }

  const spacedLine = line.replace(/^\d+(?=[A-Z]{3})/, '$& ');
  const match = STANDARD_NUMBER.exec(spacedLine);
  if (!match) return { houseNumber: null, remainder: line };

  const [matchedText, digits, rangeEnd, fraction] = match;
  let letter = match[4] ?? '';
  let remainder = spacedLine.slice(matchedText.length);
  const letterMatch = letter ? null : DETACHED_LETTER.exec(remainder);
  if (letterMatch && hasStreetName(remainder.slice(letterMatch[0].length))) {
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

/** The numbers on one side of the street that a range such as "12-16" covers; else empty. */
export function listRangeNumbers(houseNumber: string): string[] {
  const match = /^(\d{1,9})-([1-9]\d*)$/.exec(houseNumber);
  if (!match) return [];
  const start = Number(match[1]);
  const span = Number(match[2]) - start;
  if (span <= 0 || span > MAX_RANGE_SPAN || span % 2 !== 0) return [];
  return Array.from({ length: span / 2 + 1 }, (_, index) => String(start + 2 * index));
}

/** True when the numbers are equal, or one is a range that covers the other. */
export function isSameHouseNumber(left: string, right: string): boolean {
  return (
    left === right ||
    listRangeNumbers(left).includes(right) ||
    listRangeNumbers(right).includes(left)
  );
}
