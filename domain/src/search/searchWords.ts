import { findDirectional, findSuffix, foldText } from '../addresses/addressWords';
import { normalizeAddress, type NormalizedAddress } from '../addresses/normalizeAddress';
import { replaceNumberWords } from '../addresses/numberWords';
import { UNIT_DESIGNATORS, UNIT_LABELS } from '../addresses/unit';

/** "De La Cruz" equals "DeLaCruz". */
export const MAX_JOINED_WORD_COUNT = 3;

/** Unicode does not decompose these into a letter and an accent. */
const BASE_LETTERS: Record<string, string> = { Æ: 'AE', Œ: 'OE', Đ: 'D', Ð: 'D', Ł: 'L', Ø: 'O' };
const UNDECOMPOSED_LETTER = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Any but the possessive, so that "Tarrel" is a word of "O’Tarrel". */
const INNER_APOSTROPHE = /['`´‘’ʻʼ](?!s\b)/gi;
const WORD = /\d\/\d\b|\d+(?:ST|ND|RD|TH|[A-Z])\b|\d+|#|[^\d #,/-]+/g;

/** Upper-case words without accents or punctuation. "2B", "5TH" and "#" are each one word. */
export function splitSearchWords(text: string): string[] {
  return (
    foldText(text.replace(INNER_APOSTROPHE, ' '))
      .replace(UNDECOMPOSED_LETTER, letter => BASE_LETTERS[letter]!)
      .match(WORD) ?? []
  );
}

export function isNumeric(word = ''): boolean {
  return /^\d/.test(word);
}

/** "5TH" for "FIFTH", and "1TH" for "1ST"; `undefined` for a word that is no ordinal. */
export function toOrdinalKey(word: string): string | undefined {
  const digits = /(ST|ND|RD|TH)$/.test(word) ? replaceNumberWords(word) : word;
  return digits === word ? undefined : `${digits}TH`;
}

/** The standard words for which `word` may stand, other than itself. */
export function expandWord(word: string, isLastWord: boolean): string[] {
  const expansions = [
    (findSuffix(word) ?? findDirectional(word))?.fullName ?? toOrdinalKey(word),
    word === 'ST' && !isLastWord ? 'SAINT' : undefined,
  ];
  return expansions.filter((text): text is string => text !== undefined && text !== word);
}

/** "#2" when `word` is "2" after a designator such as "APT"; otherwise `undefined`. */
export function toUnitToken(previousWord = '', word = ''): string | undefined {
  const isUnit =
    UNIT_DESIGNATORS.has(previousWord) && (/^(\d|[A-Z]$)/.test(word) || UNIT_LABELS.has(word));
  return isUnit ? `#${normalizeAddress(null, word).unitKey.replaceAll(' ', '')}` : undefined;
}

/** Equal for all spellings of an address. That of a building is a prefix of those of its units. */
export function toAddressToken({ streetKey, unitKey }: NormalizedAddress): string {
  return `=${streetKey}=${unitKey && `${unitKey}=`}`.replaceAll(' ', '-');
}
