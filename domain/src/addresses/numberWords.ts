const CARDINALS = (
  'ONE TWO THREE FOUR FIVE SIX SEVEN EIGHT NINE TEN ELEVEN TWELVE THIRTEEN FOURTEEN FIFTEEN ' +
  'SIXTEEN SEVENTEEN EIGHTEEN NINETEEN'
).split(' ');
const ORDINALS = (
  'FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH ELEVENTH TWELFTH THIRTEENTH ' +
  'FOURTEENTH FIFTEENTH SIXTEENTH SEVENTEENTH EIGHTEENTH NINETEENTH'
).split(' ');
const TENS_STEMS = 'TWENT THIRT FORT FIFT SIXT SEVENT EIGHT NINET'.split(' ');

const TENS_STEM = `(${TENS_STEMS.join('|')})`;
const NUMBER_WORDS = new RegExp(
  `\\b(?:(\\d+)(?:ST|ND|RD|TH)|(?:${TENS_STEM}Y ?)?(${[...ORDINALS, ...CARDINALS].join('|')})|` +
    `${TENS_STEM}(?:IETH|Y))\\b`,
  'g',
);

/** Replaces "21ST", "TWENTY FIRST" and "TWENTY ONE" with "21". */
export function replaceNumberWords(text: string): string {
  return text.replace(
    NUMBER_WORDS,
    (_match, digits?: string, leadingStem?: string, word: string = '', standaloneStem?: string) => {
      if (digits) return digits;
      const stem = leadingStem ?? standaloneStem;
      const tens = stem ? (TENS_STEMS.indexOf(stem) + 2) * 10 : 0;
      return String(tens + Math.max(ORDINALS.indexOf(word), CARDINALS.indexOf(word)) + 1);
    },
  );
}

/** "FIFTH" for "5"; `undefined` unless `word` is a number from 1 to 19. */
export function spellOrdinal(word: string): string | undefined {
  return ORDINALS[Number(word) - 1];
}
