// Address points store no search text, so the query is expanded instead, into a regular expression
// on the street line as the county spells it. It depends on no locale.
import { isNumeric, splitSearchWords } from './searchWords';

const SEPARATOR = "[ .,'`´‘’ʻʼ\u0300-\u036f-]";
const WORD_START = "(?:^|[ .,'`´‘’ʻʼ-])";
const ACCENTED_LATIN_RANGES = [
  [0xc0, 0x24f],
  [0x1e00, 0x1eff],
] as const;

let accentedLettersByBase: Map<string, string> | undefined;

/** The letters that fold to `base`, such as "ÑñŃń…" for "N" and "Ææ…" for "AE". */
function getAccentedLetters(base: string): string {
  if (!accentedLettersByBase) {
    accentedLettersByBase = new Map();
    for (const [firstCode, lastCode] of ACCENTED_LATIN_RANGES) {
      for (let code: number = firstCode; code <= lastCode; code++) {
        const letter = String.fromCharCode(code);
        const key = splitSearchWords(letter).join('');
        accentedLettersByBase.set(key, (accentedLettersByBase.get(key) ?? '') + letter);
      }
    }
  }
  return accentedLettersByBase.get(base) ?? '';
}

function buildLetterPattern(base: string): string {
  const letters = getAccentedLetters(base);
  if (base.length === 1) return `[${base}${letters}]`;
  return `(?:[${letters}]|${[...base].map(buildLetterPattern).join(`${SEPARATOR}*`)})`;
}

/**
 * A case-insensitive pattern, for JavaScript or PostgreSQL, that finds `query` at the start of a
 * word whatever the accents, apostrophes and spacing. `null` for a query without a word.
 */
export function buildStreetPattern(query: string): string | null {
  const wordPatterns = splitSearchWords(query).map((word, index, words) => {
    if (!isNumeric(word))
      return word
        .match(/[AO]E|./g)!
        .map(buildLetterPattern)
        .join(`${SEPARATOR}*`);
    return isNumeric(words[index + 1]) ? word + SEPARATOR : word;
  });
  return wordPatterns.length > 0 ? WORD_START + wordPatterns.join(`${SEPARATOR}*`) : null;
}
