import type { Font, Glyph, GlyphRun } from 'fontkit';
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

function memoize<Result>(compute: (key: string) => Result): (key: string) => Result {
  const results = new Map<string, Result>();
  return key => results.get(key) ?? results.set(key, compute(key)).get(key)!;
}

/**
 * Returns a layout function that composes a run from cached glyphs and kerning pairs, with tabular
 * digits. Shaping each cell of a street sheet takes minutes, and PDFKit's own cache grows with the
 * number of distinct words.
 */
function createCachedLayout(shapeText: Font['layout']): (text: string) => GlyphRun {
  const getGlyph = memoize(character => {
    const features = /\d/.test(character) ? DIGIT_FEATURES : TEXT_FEATURES;
    const { id, advanceWidth } = shapeText(character, { ...features, ccmp: false }).glyphs[0]!;
    return { id, advanceWidth, codePoints: [character.codePointAt(0)] } as Glyph;
  });
  const getKerning = memoize(pair => {
    if (/\d/.test(pair)) return 0;
    const { glyphs, positions } = shapeText(pair, { ...TEXT_FEATURES });
    return positions[0]!.xAdvance - glyphs[0]!.advanceWidth;
  });

  return text => {
    // A combining mark without a precomposed form needs full shaping.
    if (/\p{M}/u.test(text)) return shapeText(text, { ...TEXT_FEATURES });
    const characters = [...text];
    const glyphs = characters.map(getGlyph);
    const positions = glyphs.map(({ advanceWidth }, index) => {
      const pair = characters[index]! + (characters[index + 1] ?? '');
      const kerning = PRINTABLE_ASCII.test(pair) ? getKerning(pair) : 0;
      return { xAdvance: advanceWidth + kerning, yAdvance: 0, xOffset: 0, yOffset: 0 };
    });
    return {
      glyphs,
      positions,
      // PDFKit scales `positions` in place before it reads the width.
      get advanceWidth() {
        return positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
      },
    } as GlyphRun;
  };
}

async function loadFont(name: FontName): Promise<Font> {
  const { create } = await import('fontkit');
  const font = create(await readFile(resolvePackageFile(FONT_FILES[name]))) as Font;
  font.layout = createCachedLayout(font.layout.bind(font));
  return font;
}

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
