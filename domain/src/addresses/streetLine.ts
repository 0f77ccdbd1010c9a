import { normalizeAddress, type NormalizedAddress } from './normalizeAddress';
import { formatStreetKey } from './streetName';

export type StreetSide = 'even' | 'odd';

/** "W180 N8085 A" has the most. */
const MAX_NUMBER_WORD_COUNT = 3;

/** Equal for all addresses of one street. "VT Route 2" and "US Route 2" differ. */
export function getStreetNameKey({ street }: NormalizedAddress): string {
  return `${street.routeSystem ?? ''} ${formatStreetKey(street)}`.trim();
}

/** Splits a numbered `line`, such as "12 1/2 Main St", and keeps its spelling. */
export function splitStreetLine(line: string): { number: string; name: string } {
  const words = line.trim().split(/\s+/);
  const { houseNumber } = normalizeAddress(line);
  const joinWords = (wordCount: number): string => words.slice(0, wordCount).join(' ');
  const isWholeNumber = (text: string): boolean =>
    text === houseNumber || normalizeAddress(`${text} Main St`).houseNumber === houseNumber;
  const wordCount =
    words.findIndex(
      (_word, index) => index < MAX_NUMBER_WORD_COUNT && isWholeNumber(joinWords(index + 1)),
    ) + 1 || 1;
  return { number: joinWords(wordCount), name: words.slice(wordCount).join(' ') };
}

/** By the last part of a normalized number: "34-17" is odd. A fraction or an entrance is ignored. */
export function getStreetSide(houseNumber: string): StreetSide {
  const digits = houseNumber.replace(/\+.*|-\d\D*$/, '').replace(/\D/g, '');
  return Number(digits.slice(-1)) % 2 === 0 ? 'even' : 'odd';
}
