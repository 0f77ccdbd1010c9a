import { LIGHT_PALETTE } from '@aftermark/domain';
import type { FontName } from './fonts';

/** Every length in this directory is in points. */
export interface TextStyle {
  font: FontName;
  size: number;
  color: string;
  letterSpacing?: number;
}

const { text, mutedText, accent } = LIGHT_PALETTE;

export const TEXT_STYLES = {
  title: { font: 'bold', size: 24, color: text },
  figure: { font: 'bold', size: 16, color: text },
  heading: { font: 'bold', size: 11.5, color: text },
  fact: { font: 'bold', size: 9, color: text },
  body: { font: 'regular', size: 8.5, color: text },
  strong: { font: 'bold', size: 8.5, color: text },
  muted: { font: 'regular', size: 8.5, color: mutedText },
  note: { font: 'regular', size: 7.5, color: mutedText },
  columnHeader: { font: 'bold', size: 7.5, color: mutedText },
  label: { font: 'bold', size: 6.5, color: mutedText, letterSpacing: 0.35 },
  eyebrow: { font: 'bold', size: 8, color: accent, letterSpacing: 0.6 },
} as const satisfies Record<string, TextStyle>;

export const PAGE_MARGIN = 42;
export const SECTION_GAP = 20;
export const CORNER_RADIUS = 5;
export const RULE_WIDTH = 0.5;

const LINE_HEIGHT_RATIO = 1.35;

export function getLineHeight({ size }: TextStyle): number {
  return size * LINE_HEIGHT_RATIO;
}
