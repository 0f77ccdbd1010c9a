import { LIMITS, type AddressImportOptions } from '@aftermark/domain';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { pipeline } from 'node:stream';
import { AddressImportError } from './AddressImportError';
import { countRecognizedHeaders } from './resolveColumns';
import type { SourceRow } from './SourceRow';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title and blank rows may precede the header. */
const HEADER_SEARCH_ROW_COUNT = 30;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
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
      const columnCount = countRecognizedHeaders(headers, options);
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
  let pendingLength = 0;
  // The parser's max_record_size does not count delimiters, so it would not bound a row of them.
  async function* limitRowLength(): AsyncGenerator<string> {
    for await (const chunk of text) {
      if (pendingLength > LIMITS.addressRowLength) {
        throw new AddressImportError(
          `Row ${rowNumber + 1} or a later one is too long, or has a quote that is never closed.`,
        );
      }
      pendingLength += chunk.length;
      yield chunk;
    }
  }

  try {
    const { delimiter, headers, headerRowNumber } = findLayout(sample, options);
    for await (const cells of pipeline(
      limitRowLength,
      parse({ ...PARSER_OPTIONS, delimiter }),
      () => {},
    )) {
      pendingLength = 0;
      if (++rowNumber > headerRowNumber) yield { headers, cells, rowNumber };
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new AddressImportError(`The file is not valid CSV. ${error.message}.`)
      : error;
  }
}
