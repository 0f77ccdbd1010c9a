import { sanitizeText } from '@aftermark/domain';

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

/** Undoes a spreadsheet's number format: "1,015.00" gives "1015". */
export function toPlainInteger(text: string): string {
  return (
    /^(\d+|\d{1,3}([,. ]\d{3})+)([.,]0{1,2}|\.0{4,})?$/.exec(text)?.[1]!.replace(/\D/g, '') ?? text
  );
}

/** Undoes Excel's conversion of two numbers to a date: "1/2" to "2-Jan", and "12-34" to "Dec-34". */
export function restoreFromDate(text: string, separator: '/' | '-'): string {
  const match = /^(\d\d?)-([a-z]{3})$|^([a-z]{3})-(\d\d)$/i.exec(text);
  const monthNumber = MONTHS.indexOf((match?.[2] ?? match?.[3] ?? '').toLowerCase()) + 1;
  return match && monthNumber > 0 ? `${monthNumber}${separator}${match[1] ?? match[4]}` : text;
}
