import { LIMITS, type AddressImportOptions } from '@aftermark/domain';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { pipeline } from 'node:stream';
import { AddressImportError } from './AddressImportError';
import { resolveColumns } from './resolveColumns';
import type { SourceRow } from './SourceRow';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title and blank rows may precede the header. */
const HEADER_SEARCH_ROW_COUNT = 30;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: LIMITS.addressRowLength,
} satisfies Options;

interface Layout {
  delimiter: string;
  headers: string[];
  headerRowNumber: number;
}

/** Chooses the delimiter and row with the most recognized columns, then with the most cells. */
function findLayout(sample: string, options: AddressImportOptions): Layout {
  const layouts = DELIMITERS.flatMap(delimiter => {
    const rows = parseSync(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    return rows.map((cells, index) => {
      const headers = cells.map(cell => cell.trim());
      const columnCount = Object.keys(resolveColumns(headers, options)).length;
      return {
        delimiter,
        headers,
        headerRowNumber: index + 1,
        columnCount,
        cellCount: headers.filter(Boolean).length,
      };
    });
  });
  layouts.sort(
    (left, right) => right.columnCount - left.columnCount || right.cellCount - left.cellCount,
  );
  if (!layouts[0]) throw new AddressImportError('The file has no header row.');
  return layouts[0];
}

/** Yields the rows after the header, blank ones too. `sample` is the start of `text`. */
export async function* readCsvRows(
  text: AsyncIterable<string>,
  sample: string,
  options: AddressImportOptions,
): AsyncGenerator<SourceRow> {
  let rowNumber = 0;
  try {
    const { delimiter, headers, headerRowNumber } = findLayout(sample, options);
    for await (const cells of pipeline(text, parse({ ...PARSER_OPTIONS, delimiter }), () => {})) {
      if (++rowNumber > headerRowNumber) yield { headers, cells, rowNumber };
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new AddressImportError(`The file is not valid CSV. ${error.message}.`)
      : error;
  }
}
