import { describe, expect, it } from 'vitest';
import { DARK_THEME, LIGHT_THEME } from './themes';

const AA_CONTRAST_RATIO = 4.5;

function getRelativeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(color => getRelativeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones }) => {
  it.each(Object.entries(tones))('has AA contrast on the %s background', (_toneName, tone) => {
    for (const textColor of [tone.text, colors.text, colors.mutedText, colors.accent]) {
      expect(getContrastRatio(textColor, tone.background)).toBeGreaterThanOrEqual(
        AA_CONTRAST_RATIO,
      );
    }
  });
});
