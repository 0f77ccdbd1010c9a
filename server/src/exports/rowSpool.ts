/**
 * Streams a query's rows into a temporary file. A download therefore reads one snapshot, and holds
 * a database connection only while the query runs, however slowly its client reads.
 */
import { splitIntoChunks } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Pool } from 'pg';
import Cursor from 'pg-cursor';

const ROWS_PER_BATCH = 200;
/** Encoded in under a millisecond, after which other requests may run. */
const ROWS_PER_SLICE = 50;

export interface SpoolQuery {
  /** The SQL expression of each property of a row. */
  expressions: Record<string, string>;
  /** The statement from `FROM` on. */
  source: string;
  values: unknown[];
}

/** Holds one chunk of text for each batch of rows. */
export interface Spool {
  rowCount: number;
  chunkCount: number;
  /** The names of the query's expressions. */
  fieldNames: string[];
  readChunk(index: number): Promise<Buffer>;
  close(): Promise<void>;
}

export interface RowSpool<Row> {
  rowCount: number;
  /** Each call reads from the first row. */
  readBatches(): AsyncGenerator<Row[]>;
}

/** Each row is a JSON array, which takes Node half as long to decode as separate columns. */
async function* streamBatches(
  pool: Pool,
  { expressions, source, values }: SpoolQuery,
): AsyncGenerator<string[]> {
  const text = `SELECT json_build_array(${Object.values(expressions).join()})::text ${source}`;
  const client = await pool.connect();
  let isCursorOpen = true;
  try {
    const cursor = client.query(new Cursor<[string]>(text, values, { rowMode: 'array' }));
    for (let batch = await cursor.read(ROWS_PER_BATCH); batch.length > 0;) {
      // PostgreSQL produces the next batch while the caller encodes this one.
      const nextBatch = cursor.read(ROWS_PER_BATCH);
      nextBatch.catch(() => {});
      yield batch.map(([json]) => json);
      batch = await nextBatch;
    }
    isCursorOpen = false;
  } finally {
    client.release(isCursorOpen);
  }
}

function createDecoder<Row>(names: string[]): (json: string) => Row[] {
  // Copies of one object share a shape; an object that grows to this size becomes a hash table.
  const nullRow = Object.fromEntries<unknown>(names.map(name => [name, null]));
  return json =>
    JSON.parse(json).map((values: unknown[]) => {
      const row = { ...nullRow };
      values.forEach((value, index) => {
        if (value !== null) row[names[index]!] = value;
      });
      return row;
    });
}

/** Without `encodeRows`, the chunks are JSON for `toRowSpool`. */
export async function createSpool<Row>(
  pool: Pool,
  query: SpoolQuery,
  yieldToRequests: () => Promise<void>,
  encodeRows?: (rows: Row[]) => string,
): Promise<Spool> {
  const fieldNames = Object.keys(query.expressions);
  const decodeRows = createDecoder<Row>(fieldNames);
  async function encodeBatch(batch: string[]): Promise<Buffer> {
    if (!encodeRows) return Buffer.from(`[${batch.join()}]`);
    const buffers: Buffer[] = [];
    for (const slice of splitIntoChunks(batch, ROWS_PER_SLICE)) {
      buffers.push(Buffer.from(encodeRows(decodeRows(`[${slice.join()}]`))));
      await yieldToRequests();
    }
    return Buffer.concat(buffers);
  }

  const filePath = path.join(tmpdir(), `aftermark-export-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  const chunkOffsets = [0];
  let rowCount = 0;
  try {
    // Without a name, the file disappears with its descriptor, also when the process is killed.
    await unlink(filePath);
    let chunk: Buffer = Buffer.alloc(0);
    for await (const batch of streamBatches(pool, query)) {
      // The previous chunk is written while this batch is encoded.
      [, chunk] = await Promise.all([file.writeFile(chunk), encodeBatch(batch)]);
      chunkOffsets.push(chunkOffsets.at(-1)! + chunk.length);
      rowCount += batch.length;
      await yieldToRequests();
    }
    await file.writeFile(chunk);
  } catch (error) {
    await file.close();
    throw error;
  }

  async function readChunk(index: number): Promise<Buffer> {
    const position = chunkOffsets[index]!;
    const buffer = Buffer.alloc(chunkOffsets[index + 1]! - position);
    return (await file.read({ buffer, position })).buffer;
  }
  const chunkCount = chunkOffsets.length - 1;
  return { rowCount, chunkCount, fieldNames, readChunk, close: () => file.close() };
}

export async function* readChunks(spool: Omit<Spool, 'close'>): AsyncGenerator<Buffer> {
  for (let index = 0; index < spool.chunkCount; index++) yield await spool.readChunk(index);
}

export function toRowSpool<Row>(spool: Omit<Spool, 'close'>): RowSpool<Row> {
  const decodeRows = createDecoder<Row>(spool.fieldNames);
  return {
    rowCount: spool.rowCount,
    async *readBatches() {
      for await (const chunk of readChunks(spool)) yield decodeRows(chunk.toString());
    },
  };
}
