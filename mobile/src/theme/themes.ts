import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@aftermark/domain';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'info' | 'error' | 'inaccessible';

export interface ToneColors {
  solid: string;
  /** Has AA contrast on `background`. */
  text: string;
  background: string;
  border: string;
}

export interface AppTheme {
  isDark: boolean;
  colors: Palette & typeof FIXED_COLORS & { translucentAccent: string };
  tones: Record<Tone, ToneColors>;
}

export type ColorName = keyof AppTheme['colors'];

const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  banner: '#334155',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

/** Blends two `#RRGGBB` colors; `ratio` is the weight of `overlayColor`. */
function mixColors(baseColor: string, overlayColor: string, ratio: number): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(baseColor) * (1 - ratio) + readChannel(overlayColor) * ratio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function createTheme(palette: Palette, isDark: boolean): AppTheme {
  const createTone = (solid: string): ToneColors => ({
    solid,
    text: mixColors(solid, palette.text, 0.1),
    background: mixColors(palette.page, solid, isDark ? 0.14 : 0.08),
    border: mixColors(palette.page, solid, 0.4),
  });
  return {
    isDark,
    colors: { ...palette, ...FIXED_COLORS, translucentAccent: `${palette.accent}2E` },
    tones: {
      neutral: createTone(palette.mutedText),
      accent: createTone(palette.accent),
      success: createTone(palette.success),
      warning: createTone(palette.warning),
      info: createTone(palette.info),
      error: createTone(palette.error),
      inaccessible: createTone(palette.inaccessible),
    },
  };
}

export const LIGHT_THEME = createTheme(LIGHT_PALETTE, false);
export const DARK_THEME = createTheme(DARK_PALETTE, true);
