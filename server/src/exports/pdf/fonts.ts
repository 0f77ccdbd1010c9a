import type { Font, Glyph, GlyphPosition, GlyphRun } from 'fontkit';
import { readFile } from 'node:fs/promises';
import { resolvePackageFile } from '../../paths';

/** Inter covers Latin with Vietnamese, Greek and Cyrillic. */
const FONT_FILES = {
  regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};
export type FontName = keyof typeof FONT_FILES;

/** Printed for a character that the font lacks. */
export const MISSING_CHARACTER_MARK = '□';

const PRINTABLE_ASCII = /^[ -~]*$/;
/** Contextual alternates would print "->" as an arrow and "2x3" with a multiplication sign. */
const TEXT_FEATURES = { calt: false, liga: false };
const DIGIT_FEATURES = { tnum: true };
const ASCII_SIZE = 128;

/** The part of fontkit's GlyphRun that PDFKit needs for glyphs without offsets. */
class CachedGlyphRun {
  readonly glyphs: Glyph[] = [];
  readonly positions: Pick<GlyphPosition, 'xAdvance'>[] = [];

  /** A getter, because PDFKit scales `positions` in place before it reads the width. */
  get advanceWidth(): number {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

function memoizeByKey<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return key => results.get(key) ?? results.set(key, compute(key)).get(key)!;
}

/**
 * Returns a layout function that composes a run from cached glyphs and kerning pairs, with tabular
 * digits. Shaping each cell of a street sheet takes minutes, and PDFKit's own cache grows with the
 * number of distinct words.
 */
function createCachedLayout(shapeText: Font['layout']): (text: string) => GlyphRun {
  const getGlyph = memoizeByKey((character: string) => {
    const features = /\d/.test(character) ? DIGIT_FEATURES : TEXT_FEATURES;
    const { id, advanceWidth } = shapeText(character, { ...features, ccmp: false }).glyphs[0]!;
    return { id, advanceWidth, codePoints: [character.codePointAt(0)] } as Glyph;
  });
  const getAsciiKerning = memoizeByKey((pairCode: number) => {
    const pair = String.fromCharCode(Math.floor(pairCode / ASCII_SIZE), pairCode % ASCII_SIZE);
    if (/\d/.test(pair)) return 0;
    const { glyphs, positions } = shapeText(pair, { ...TEXT_FEATURES });
    return positions[0]!.xAdvance - glyphs[0]!.advanceWidth;
  });

  return text => {
    // A combining mark without a precomposed form needs full shaping.
    if (/\p{M}/u.test(text)) return shapeText(text, { ...TEXT_FEATURES });
    const run = new CachedGlyphRun();
    let previousCode = ASCII_SIZE;
    for (const character of text) {
      const code = character.charCodeAt(0);
      if (previousCode < ASCII_SIZE && code < ASCII_SIZE) {
        run.positions.at(-1)!.xAdvance += getAsciiKerning(previousCode * ASCII_SIZE + code);
      }
      const glyph = getGlyph(character);
      run.glyphs.push(glyph);
      run.positions.push({ xAdvance: glyph.advanceWidth });
      previousCode = code;
    }
    return run as GlyphRun;
  };
}

/** Documents share each font, because parsing its tables costs more than a typical page. */
const loadFont = memoizeByKey(async (name: FontName): Promise<Font> => {
  const { create } = await import('fontkit');
  const font = create(await readFile(resolvePackageFile(FONT_FILES[name]))) as Font;
  font.layout = createCachedLayout(font.layout.bind(font));
  return font;
});

export async function loadFonts(): Promise<Record<FontName, Font>> {
  return { regular: await loadFont('regular'), bold: await loadFont('bold') };
}

/** One line that `font` can print: composed, with single spaces and no invisible characters. */
export function toPrintableText(text: string, font: Font): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^ -~]/gu, character =>
      font.hasGlyphForCodePoint(character.codePointAt(0)!) ? character : MISSING_CHARACTER_MARK,
    );
}
