import { normalizeAddress } from '../addresses';
import { foldText } from '../addresses/addressWords';
import { UNIT_DESIGNATORS } from '../addresses/unit';

/** A unit has at most this many words, as in "Building 2 Apt 4 B". */
const MAX_UNIT_WORD_COUNT = 6;

/** Splits "66 Prospect St Apt 1" into "66 Prospect St" and "Apt 1", both as typed. */
export function splitStreetUnit(line: string): { street: string; unit: string | null } {
  const { streetKey, unitKey } = normalizeAddress(line);
  if (unitKey === '') return { street: line, unit: null };

  const words = line.match(/#?[^\s,#]+|#/g) ?? [];
  for (let wordCount = 1; wordCount <= MAX_UNIT_WORD_COUNT; wordCount++) {
    for (const [streetWords, unitWords] of [
      [words.slice(0, -wordCount), words.slice(-wordCount)],
      [words.slice(wordCount), words.slice(0, wordCount)],
    ] as const) {
      const [street, unit] = [streetWords.join(' '), unitWords.join(' ')];
      const building = normalizeAddress(street);
      if (building.streetKey !== streetKey || building.unitKey !== '') continue;
      // The parser ignores a designator without its identifier, which still belongs to the unit.
      if (UNIT_DESIGNATORS.has(foldText(streetWords.at(-1) ?? ''))) continue;
      return { street, unit: normalizeAddress(null, unit).unitKey === unitKey ? unit : unitKey };
    }
  }
  return { street: line, unit: null };
}
