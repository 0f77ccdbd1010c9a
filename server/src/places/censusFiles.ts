import {
  createRequiredTextSchema,
  latitudeSchema,
  LIMITS,
  longitudeSchema,
} from '@aftermark/domain';
import { parse, type Options } from 'csv-parse/sync';
import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import yauzl from 'yauzl';
import { z } from 'zod';

/** A FIPS code, whose leading zeros a spreadsheet may have dropped. */
function createCodeSchema(digitCount: number): z.ZodType<string, string> {
  return z
    .string()
    .regex(new RegExp(`^\\d{1,${digitCount}}$`))
    .transform(code => code.padStart(digitCount, '0'));
}

const nameSchema = createRequiredTextSchema(LIMITS.nameLength, 'Expected a name.');
const decimalSchema = z
  .string()
  .regex(/^[+-]?\d+(\.\d+)?$/)
  .transform(Number);

const gazetteerRowSchema = z.object({
  USPS: z.string().regex(/^[A-Z]{2}$/),
  /** 7 digits for a place, 10 for a county subdivision. */
  GEOID: z
    .string()
    .regex(/^(\d{6,7}|\d{9,10})$/)
    .transform(code => code.padStart(code.length <= 7 ? 7 : 10, '0')),
  NAME: nameSchema,
  FUNCSTAT: z.string().regex(/^[A-Z]$/),
  INTPTLAT: decimalSchema.pipe(latitudeSchema),
  INTPTLONG: decimalSchema.pipe(longitudeSchema),
});
export type GazetteerRow = z.output<typeof gazetteerRowSchema>;

const estimateRowSchema = z.object({
  SUMLEV: createCodeSchema(3),
  STATE: createCodeSchema(2),
  COUNTY: createCodeSchema(3),
  PLACE: createCodeSchema(5),
  NAME: nameSchema,
  STNAME: nameSchema,
  POPESTIMATE: z
    .string()
    .transform(text => Number(text.replace(/\D/g, '')))
    .pipe(z.int32()),
});
export type EstimateRow = z.output<typeof estimateRowSchema>;

export interface CensusRows {
  places: GazetteerRow[];
  subdivisions: GazetteerRow[];
  estimates: EstimateRow[];
}

async function readWithinLimit(stream: Readable): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.censusFileBytes) {
      throw new Error(`the file is larger than ${LIMITS.censusFileBytes / 2 ** 20} MB.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function readFileBytes(filePath: string): Promise<Buffer> {
  if (!/\.zip$/i.test(filePath)) return readWithinLimit(createReadStream(filePath));
  const archive = await yauzl.openPromise(filePath);
  for await (const entry of archive.eachEntry()) {
    if (/^(?!__MACOSX).*\.txt$/i.test(entry.fileName)) {
      return await readWithinLimit(await archive.openReadStreamPromise(entry));
    }
  }
  throw new Error('the archive contains no .txt file.');
}

/** Parses the rows below the first line that names every column of `rowSchema`. */
function parseTable<Schema extends z.ZodObject>(
  input: Buffer | string,
  rowSchema: Schema,
  options: Options,
): z.output<Schema>[] {
  const columnNames = Object.keys(rowSchema.shape);
  const rows: z.output<Schema>[] = [];
  let columnIndexes: number[] | undefined;

  function readCells(cells: string[], { lines }: { lines: number }): undefined {
    if (!columnIndexes) {
      const headers = cells.map(cell => cell.trim().toUpperCase());
      // Population columns end in their year, and the latest is used.
      const descendingHeaders = [...headers].sort().reverse();
      const indexes = columnNames.map(name =>
        headers.indexOf(
          descendingHeaders.find(header => header.replace(/\d{4}$/, '') === name) ?? name,
        ),
      );
      if (!indexes.includes(-1)) columnIndexes = indexes;
      return;
    }
    const values = Object.fromEntries(
      columnIndexes.map((cellIndex, index) => [columnNames[index], cells[cellIndex]?.trim()]),
    );
    const result = rowSchema.safeParse(values);
    if (!result.success) {
      const name = String(result.error.issues[0]!.path[0]);
      throw new Error(
        `line ${lines} has an invalid ${name} (${JSON.stringify(values[name] ?? '')}). Use the file as the Census Bureau publishes it.`,
      );
    }
    rows.push(result.data);
  }

  parse(input, {
    ...options,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: readCells,
  });
  if (rows.length === 0)
    throw new Error(`expected rows below a header with the columns ${columnNames.join(', ')}.`);
  return rows;
}

/** A .csv file holds the population estimates (Latin-1); any other is a Gazetteer file (UTF-8). */
async function readCensusFile(filePath: string): Promise<Partial<CensusRows>> {
  const bytes = await readFileBytes(filePath);
  if (/\.csv$/i.test(filePath)) {
    return {
      estimates: parseTable(bytes, estimateRowSchema, {
        encoding: 'latin1',
        delimiter: [',', ';', '\t'],
      }),
    };
  }
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const rows = parseTable(text, gazetteerRowSchema, { delimiter: ['\t', '|'] });
  return {
    places: rows.filter(row => row.GEOID.length === 7),
    subdivisions: rows.filter(row => row.GEOID.length === 10),
  };
}

export async function readCensusFiles(filePaths: string[]): Promise<CensusRows> {
  const files: Partial<CensusRows>[] = [];
  for (const filePath of filePaths) {
    try {
      files.push(await readCensusFile(filePath));
    } catch (cause) {
      throw new Error(`Cannot read ${filePath}: ${(cause as Error).message}`, { cause });
    }
  }

  function collectRows<Row>(
    getRows: (file: Partial<CensusRows>) => Row[] | undefined,
    description: string,
  ): Row[] {
    const rows = files.flatMap(file => getRows(file) ?? []);
    if (rows.length === 0) throw new Error(`Missing file: also pass ${description}.`);
    return rows;
  }
  return {
    places: collectRows(
      file => file.places,
      'the Gazetteer of places, such as 2024_Gaz_place_national.zip',
    ),
    subdivisions: collectRows(
      file => file.subdivisions,
      'the Gazetteer of county subdivisions, such as 2024_Gaz_cousubs_national.zip',
    ),
    estimates: collectRows(
      file => file.estimates,
      'the subcounty population estimates, such as sub-est2024.csv',
    ),
  };
}
