import { createKeyedRecord, DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@aftermark/domain';
import {
  colorsTuple,
  createTheme,
  rem,
  useComputedColorScheme,
  type ConvertCSSVariablesInput,
  type VariantColorResolverResult,
  type VariantColorsResolverInput,
} from '@mantine/core';

const TONES = ['accent', 'success', 'warning', 'info', 'error', 'mutedText'] as const;

/** A palette entry that is valid as Mantine's `color` or `c` prop. */
export type Tone = (typeof TONES)[number];

function getVariableName(paletteKey: string): string {
  return `--color-${paletteKey.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`;
}

/** A CSS color that follows the color scheme. */
export function getCssColor(paletteKey: keyof Palette): string {
  return `var(${getVariableName(paletteKey)})`;
}

function resolveVariantColors({
  color,
  variant,
}: VariantColorsResolverInput): VariantColorResolverResult {
  const tone = TONES.find(name => name === color) ?? 'mutedText';
  const toneColor = getCssColor(tone);
  const mixTone = (percent: number, paletteKey: keyof Palette): string =>
    `color-mix(in srgb, ${toneColor} ${percent}%, ${getCssColor(paletteKey)})`;
  // On its own tint, a tone reaches AA contrast only when mixed with the text color.
  const tinted = {
    background: tone === 'mutedText' ? getCssColor('inset') : mixTone(10, 'page'),
    hover: mixTone(15, 'page'),
    color: mixTone(75, 'text'),
    border: '1px solid transparent',
  };

  switch (variant) {
    case 'filled':
      return {
        ...tinted,
        background: toneColor,
        hover: mixTone(85, 'text'),
        color: getCssColor('onAccent'),
      };
    case 'default':
      return {
        background: getCssColor('page'),
        hover: getCssColor('inset'),
        color: getCssColor('text'),
        border: `1px solid ${getCssColor('border')}`,
      };
    case 'light':
      return { ...tinted, border: `1px solid ${mixTone(35, 'page')}` };
    default:
      return { ...tinted, background: 'transparent' };
  }
}

export function createSchemeVariables(palette: Palette): Record<string, string> {
  return {
    ...Object.fromEntries(
      Object.entries(palette).map(([key, value]) => [getVariableName(key), value]),
    ),
    '--mantine-color-body': palette.page,
    '--mantine-color-text': palette.text,
    '--mantine-color-bright': palette.text,
    '--mantine-color-dimmed': palette.mutedText,
    '--mantine-color-placeholder': palette.mutedText,
    '--mantine-color-error': palette.error,
    '--mantine-color-default-border': palette.border,
    '--mantine-primary-color-contrast': palette.onAccent,
  };
}

export function resolveCssVariables(): ConvertCSSVariablesInput {
  return {
    variables: { '--border': `1px solid ${getCssColor('border')}`, '--target-size': rem(44) },
    light: createSchemeVariables(LIGHT_PALETTE),
    dark: createSchemeVariables(DARK_PALETTE),
  };
}

// Mantine's components take their surfaces from these two scales, by shade index.
// prettier-ignore
const GRAY_SHADES = ['inset', 'inset', 'border', 'border', 'inputBorder', 'inputBorder', 'mutedText', 'mutedText', 'text', 'text'] as const;
// prettier-ignore
const DARK_SHADES = ['text', 'text', 'mutedText', 'inputBorder', 'border', 'inset', 'card', 'page', 'page', 'page'] as const;

export const MANTINE_THEME = createTheme({
  primaryColor: 'accent',
  black: LIGHT_PALETTE.text,
  colors: {
    ...createKeyedRecord(TONES, tone => colorsTuple(getCssColor(tone))),
    neutral: colorsTuple(getCssColor('mutedText')),
    gray: colorsTuple(GRAY_SHADES.map(key => LIGHT_PALETTE[key])),
    dark: colorsTuple(DARK_SHADES.map(key => DARK_PALETTE[key])),
  },
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: 'pointer',
  defaultRadius: 'md',
  radius: { sm: rem(6), md: rem(12), lg: rem(16) },
  spacing: { xxs: rem(4), xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
  fontSizes: { xs: rem(12), sm: rem(13), md: rem(15), lg: rem(16), xl: rem(17) },
  lineHeights: { md: '1.4' },
  headings: {
    sizes: {
      h1: { fontSize: rem(28), lineHeight: '1.2' },
      h2: { fontSize: rem(22), lineHeight: '1.25' },
      h3: { fontSize: rem(16), lineHeight: '1.4' },
    },
  },
  components: {
    ActionIcon: { defaultProps: { size: 'var(--target-size)', variant: 'default' } },
    Badge: { defaultProps: { variant: 'light' } },
    Button: { defaultProps: { size: 'md', variant: 'filled' } },
    Checkbox: { defaultProps: { radius: 'sm', iconColor: getCssColor('onAccent') } },
    Input: { defaultProps: { size: 'md' } },
    InputWrapper: { defaultProps: { size: 'md' } },
    Menu: { defaultProps: { shadow: 'md', withInitialFocusPlaceholder: false } },
    Modal: {
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'clamp(var(--mantine-spacing-md), 5vw, var(--mantine-spacing-lg))',
        closeButtonProps: { 'aria-label': 'Close', size: 'lg' },
      },
    },
    Notification: {
      defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
    },
    Radio: { defaultProps: { iconColor: getCssColor('onAccent') } },
    Table: { defaultProps: { horizontalSpacing: 'md', verticalSpacing: 'xs', tabularNums: true } },
  },
});

/** Resolved colors for a canvas, which cannot read CSS variables. */
export function usePalette(): Palette {
  return useComputedColorScheme('light', { getInitialValueInEffect: false }) === 'dark'
    ? DARK_PALETTE
    : LIGHT_PALETTE;
}
