import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { StringDecoder } from 'node:string_decoder';
import { escapeLiteral, type Pool } from 'pg';
import { to as copyTo } from 'pg-copy-streams';

const READ_SIZE_BYTES = 64 * 1024;
/** Small, so that rows are collected in the young generation also while a slow renderer reads them. */
const ROWS_PER_BATCH = 32;
const NEWLINE_BYTE = 0x0a;

// https://www.postgresql.org/docs/15/sql-copy.html, "Text Format".
const COPY_NULL = '\\N';
const COPY_ESCAPES: Record<string, string> = {
  b: '\b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
};

export interface SpoolField {
  name: string;
  expression: string;
  /** Receives PostgreSQL's text form of a value that is not NULL. */
  parseText(text: string): unknown;
}

export interface SpoolQuery {
  fields: SpoolField[];
  /** The statement from `FROM` on. */
  source: string;
  values: unknown[];
}

/** The result of one statement, and thus of one snapshot, in a temporary file. */
export interface RowSpool<Row> {
  rowCount: number;
  /** Each call reads from the first row. */
  readBatches(): AsyncGenerator<Row[]>;
  close(): Promise<void>;
}

function toLiteral(value: unknown): string {
  return Array.isArray(value)
    ? `ARRAY[${value.map(toLiteral).join()}]`
    : escapeLiteral(String(value));
}

/** COPY accepts no parameters, so each placeholder becomes an escaped literal. */
function buildCopyStatement({ fields, source, values }: SpoolQuery): string {
  const select = `SELECT ${fields.map(field => field.expression).join()} ${source}`;
  return `COPY (${select.replace(/\$(\d+)/g, (_, number) => toLiteral(values[number - 1]))}) TO STDOUT`;
}

function unescapeText(text: string): string {
  if (!text.includes('\\')) return text;
  return text.replace(/\\(.)/g, (_, character) => COPY_ESCAPES[character] ?? character);
}

/** Returns the number of rows. */
async function copyToFile(pool: Pool, query: SpoolQuery, file: FileHandle): Promise<number> {
  const client = await pool.connect();
  let rowCount = 0;
  async function* readChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of client.query(copyTo(buildCopyStatement(query)))) {
      for (let offset = 0; (offset = chunk.indexOf(NEWLINE_BYTE, offset) + 1) > 0;) rowCount++;
      yield chunk;
    }
  }
  try {
    await writeFile(file, readChunks());
  } catch (error) {
    // The connection may still be in COPY mode, so the pool must discard it.
    client.release(true);
    throw error;
  }
  client.release();
  return rowCount;
}

async function* readRowBatches<Row>(file: FileHandle, fields: SpoolField[]): AsyncGenerator<Row[]> {
  const nullRow: Record<string, unknown> = Object.fromEntries(
    fields.map(({ name }) => [name, null]),
  );
  function parseLine(line: string): Row {
    const row = { ...nullRow };
    line.split('\t').forEach((text, index) => {
      const { name, parseText } = fields[index]!;
      if (text !== COPY_NULL) row[name] = parseText(unescapeText(text));
    });
    return row as Row;
  }

  const buffer = Buffer.alloc(READ_SIZE_BYTES);
  const decoder = new StringDecoder();
  let partialLine = '';
  for (let position = 0; ;) {
    const { bytesRead } = await file.read({ buffer, position });
    if (bytesRead === 0) return;
    position += bytesRead;
    const lines = (partialLine + decoder.write(buffer.subarray(0, bytesRead))).split('\n');
    partialLine = lines.pop()!;
    while (lines.length > 0) yield lines.splice(0, ROWS_PER_BATCH).map(parseLine);
  }
}

/** Holds a database connection only while the query runs, however slowly the rows are read later. */
export async function createRowSpool<Row>(pool: Pool, query: SpoolQuery): Promise<RowSpool<Row>> {
  const filePath = path.join(tmpdir(), `aftermark-export-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  try {
    // Without a name, the file disappears with its descriptor, also when the process is killed.
    await unlink(filePath);
    return {
      rowCount: await copyToFile(pool, query, file),
      readBatches: () => readRowBatches<Row>(file, query.fields),
      close: () => file.close(),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
