import { formatInteger, LIMITS, removeFormulaGuard, sanitizeText } from '@aftermark/domain';
import { DataFileError } from '../dataFiles/DataFileError';
import type { DataLayer, DataRow } from '../dataFiles/dataLayer';
import { HEADER_SEARCH_ROW_COUNT } from '../dataFiles/tableHeader';

export interface SheetRow extends DataRow {
  cells: string[];
}

export interface Sheet {
  /** Distinct, and none is empty. */
  headers: string[];
  /** At least one, and none is blank. */
  rows: SheetRow[];
}

const ROW_LIMIT_MESSAGE = `The file has more than ${formatInteger(LIMITS.importRows)} rows. Split it, and import each part.`;
export const SIZE_LIMIT_MESSAGE = `The file holds more than ${LIMITS.importFileBytes / 1024 ** 2} MB. Split it, or delete the columns that you do not need.`;

/** Excel stores a carriage return as `_x000D_`, and the underscore of such a text as `_x005F_`. */
function decodeWorkbookText(text: string): string {
  return text.replace(/_x([\da-f]{4})_/gi, (_match, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

function nameHeaders(headers: readonly string[]): string[] {
  const names = headers.map(header =>
    sanitizeText(header.replace(/\s+/g, ' ').slice(0, LIMITS.nameLength)),
  );
  return names.map((name, index) => {
    if (name === '') return `Column ${index + 1}`;
    return names.indexOf(name) === index ? name : `${name} (column ${index + 1})`;
  });
}

/** Reads the whole file before anything is stored, so that a truncated upload stores nothing. */
export async function readSheet(layer: DataLayer): Promise<Sheet> {
  if ((layer.rowCount ?? 0) > LIMITS.importRows + HEADER_SEARCH_ROW_COUNT)
    throw new DataFileError(ROW_LIMIT_MESSAGE);
  const decodeText = layer.rowCount === null ? removeFormulaGuard : decodeWorkbookText;
  const rows: SheetRow[] = [];
  let characterCount = 0;
  for await (const row of layer.readRows()) {
    if (row.geometry !== undefined)
      throw new DataFileError(
        'This is a map layer. Export it as CSV, with latitude and longitude.',
      );
    const cells = row.cells.map(cell => sanitizeText(decodeText(String(cell))));
    for (const cell of row.cells) characterCount += String(cell).length + 1;
    if (characterCount > LIMITS.importFileBytes) throw new DataFileError(SIZE_LIMIT_MESSAGE);
    if (cells.some(Boolean) && rows.push({ ...row, cells }) > LIMITS.importRows)
      throw new DataFileError(ROW_LIMIT_MESSAGE);
  }
  if (!rows[0]) throw new DataFileError('The file has no rows below its header.');
  return { headers: nameHeaders(rows[0].headers), rows };
}
