import { LIGHT_PALETTE, type CellType, type TableColumn } from '@aftermark/domain';
import type { Color, Font, Style } from 'exceljs';

export type CellStyle = Partial<Style>;

const NUMBER_FORMATS: Record<CellType, string> = {
  text: '@',
  integer: '#,##0',
  decimal: 'General',
  money: '"$"#,##0.00',
  moneyRate: '"$"#,##0.00',
  percent: '0.0%',
  wholePercent: '0%',
  date: 'mmm d, yyyy',
  timestamp: 'mmm d, yyyy h:mm AM/PM',
};

function toColor(hexColor: string): Partial<Color> {
  return { argb: hexColor.replace('#', 'FF') };
}

function createFont(overrides: Partial<Font>): Partial<Font> {
  return { name: 'Calibri', size: 11, color: toColor(LIGHT_PALETTE.text), ...overrides };
}

export const TITLE_STYLE: CellStyle = { font: createFont({ size: 14, bold: true }) };
export const NOTE_STYLE: CellStyle = {
  font: createFont({ color: toColor(LIGHT_PALETTE.mutedText) }),
};

export function createHeaderStyle({ type }: TableColumn): CellStyle {
  return {
    font: createFont({ bold: true, color: toColor(LIGHT_PALETTE.onAccent) }),
    fill: { type: 'pattern', pattern: 'solid', fgColor: toColor(LIGHT_PALETTE.text) },
    alignment: { horizontal: type === 'text' ? 'left' : 'right', vertical: 'top', wrapText: true },
  };
}

export function createCellStyle(
  { type, isChange, isProse }: TableColumn,
  isTotal = false,
): CellStyle {
  const format = NUMBER_FORMATS[type];
  return {
    numFmt: isChange ? `+${format};-${format};${format}` : format,
    font: createFont({ bold: isTotal }),
    alignment: {
      horizontal: type === 'text' ? 'left' : 'right',
      vertical: 'top',
      wrapText: isProse,
    },
    ...(isTotal && {
      fill: { type: 'pattern', pattern: 'solid', fgColor: toColor(LIGHT_PALETTE.inset) },
    }),
  };
}
