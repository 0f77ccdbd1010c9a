import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@aftermark/domain';
import { useComputedColorScheme } from '@mantine/core';

/** Resolved colors for a canvas, which cannot read CSS variables. */
export function usePalette(): Palette {
  return useComputedColorScheme('light', { getInitialValueInEffect: false }) === 'dark'
    ? DARK_PALETTE
    : LIGHT_PALETTE;
}
