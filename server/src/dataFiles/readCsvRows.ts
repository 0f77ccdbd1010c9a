import { LIMITS } from '@aftermark/domain';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { pipeline } from 'node:stream';
import { DataFileError } from './DataFileError';
import type { DataFileOptions, DataRow } from './dataLayer';
import { HEADER_SEARCH_ROW_COUNT, selectHeaderRow } from './tableHeader';

const DELIMITERS = [',', ';', '\t', '|'];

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

function findLayout(sample: string, options: DataFileOptions): Layout {
  const layouts = DELIMITERS.flatMap(delimiter => {
    const rows = parseSync(sample, {
      ...PARSER_OPTIONS,
      delimiter,
      to: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    });
    return rows.map((cells, index) => ({
      delimiter,
      headers: cells.map(cell => cell.trim()),
      headerRowNumber: index + 1,
    }));
  });
  return selectHeaderRow(layouts, options);
}

/** Yields the rows after the header, blank ones too. `sample` is the start of `text`. */
export async function* readCsvRows(
  text: AsyncIterable<string>,
  sample: string,
  options: DataFileOptions,
): AsyncGenerator<DataRow> {
  let rowNumber = 0;
  let pendingLength = 0;
  // The parser's max_record_size does not count delimiters, so it would not bound a row of them.
  async function* limitRowLength(): AsyncGenerator<string> {
    for await (const chunk of text) {
      if (pendingLength > LIMITS.addressRowLength) {
        throw new DataFileError(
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
      ? new DataFileError(`The file is not valid CSV. ${error.message}.`)
      : error;
  }
}
