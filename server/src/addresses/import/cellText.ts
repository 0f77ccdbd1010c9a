import { sanitizeText, type AddressColumn } from '@aftermark/domain';
import type { DataRow } from '../../dataFiles/dataLayer';
import type { ColumnIndexes } from './resolveColumns';

/** Returns the text of a row's cell; empty for a blank cell or an absent column. */
export type CellReader = (column: AddressColumn) => string;

/** How databases, GIS tools and spreadsheets write an absent value. */
const NULL_TEXT = /^(<?null>?|none|nan|#?n\/a|na|\\N|-+)$/i;
const FULL_WIDTH_TEXT = /[！-～]+/g;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** The trimmed text of a cell; empty for an absent value. */
export function toCellText(value: unknown): string {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string' || value === '') return '';
  // Excel keeps leading zeros in cells written as ="05641" or '05641.
  const text = sanitizeText(value.replace(/\s+/g, ' '))
    .normalize()
    .replace(FULL_WIDTH_TEXT, match => match.normalize('NFKC'))
    .replace(/^="(.*)"$|^'(?=-?\d)/, '$1');
  return NULL_TEXT.test(text) ? '' : text;
}

export function createCellReader({ cells }: DataRow, columnIndexes: ColumnIndexes): CellReader {
  return column => {
    const index = columnIndexes[column];
    return index === undefined ? '' : toCellText(cells[index]);
  };
}

/** Undoes a spreadsheet's number format: "1,015.00" gives "1015". */
export function toPlainInteger(text: string): string {
  return (
    /^(\d+|\d{1,3}([,. ]\d{3})+)([.,]0{1,2}|\.0{4,})?$/.exec(text)?.[1]!.replace(/\D/g, '') ?? text
  );
}

/** "210000,50" and "1.250.000", but not "210.000", which is ambiguous. */
const DECIMAL_COMMA_NUMBER = /^(\d+|\d{1,3}([. ]\d{3})+),\d{1,2}$|^\d{1,3}(\.\d{3}){2,}$/;

/** Rewrites an amount as a person in the US would type it. Ambiguous text stays as it is. */
export function toTypedAmount(text: string): string {
  // A program writes a double with an exponent, or with more decimals than a thousands group.
  if (/^\d+\.\d{4,}$|^\d(\.\d+)?e\+?\d\d?$/i.test(text)) return Number(text).toFixed(2);
  return DECIMAL_COMMA_NUMBER.test(text) ? text.replace(/[. ]/g, '').replace(',', '.') : text;
}

/** Undoes Excel's conversion of two numbers to a date: "1/2" to "2-Jan", and "12-34" to "Dec-34". */
export function restoreFromDate(text: string, separator: '/' | '-'): string {
  // A workbook has the whole date: that year's January 2, and December 1 of 1934.
  const [, century, year, month, day] = /^(\d\d)(\d\d)\/(\d\d)\/(\d\d)$/.exec(text) ?? [];
  if (month)
    return `${Number(month)}${separator}${century === '19' && day === '01' ? year : Number(day)}`;
  const match = /^(\d\d?)-([a-z]{3})$|^([a-z]{3})-(\d\d)$/i.exec(text);
  const monthNumber = MONTHS.indexOf((match?.[2] ?? match?.[3] ?? '').toLowerCase()) + 1;
  return match && monthNumber > 0 ? `${monthNumber}${separator}${match[1] ?? match[4]}` : text;
}
