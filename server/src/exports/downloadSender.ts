import { EXPORT_MEDIA_TYPES, LIMITS, MINUTE_MS, type Session } from '@aftermark/domain';
import type { Response } from 'express';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import { createPacer } from '../dataFiles/createPacer';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { insertExportLogEntry, setExportOutcome, type NewExportLogEntry } from './exportLogQueries';
import { createFileRenderer, type FileRenderer } from './renderProcess';
import { createSpool, type Spool, type SpoolQuery } from './rowSpool';

/** Downloads may use this fraction of the pool; the rest stays available to sync. */
const POOL_FRACTION = 1 / 8;
/** A download ends when its client has accepted no data for this long. */
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Produced on demand, so that a slow client slows the renderer instead of filling memory. */
export type FileContent = AsyncGenerator<Buffer | string>;

export interface Download extends Omit<NewExportLogEntry, 'userId'> {
  content: FileContent;
}

/** A text format is encoded about as fast as the query runs, so its spool holds the encoded rows. */
export interface TextFileEncoder<Row> {
  encodeRows(rows: Row[]): string;
  composeFile(spool: Spool): FileContent;
}

/** The spool is closed when its download ends. */
export type SpoolFactory = <Row>(
  query: SpoolQuery,
  encodeRows?: (rows: Row[]) => string,
) => Promise<Spool>;

/**
 * Logs and streams a file. A failure in `prepareDownload` gives an error response; a later one
 * destroys the connection, so that the client sees an incomplete body.
 */
export type DownloadSender = (
  request: { session: Session; response: Response },
  prepareDownload: (spoolRows: SpoolFactory, renderFile: FileRenderer) => Promise<Download>,
) => Promise<void>;

export function createDownloadSender({ pool, settings, logger }: ServerContext): DownloadSender {
  const limitQueries = pLimit(Math.ceil(settings.databasePoolSize * POOL_FRACTION));
  const renderFile = createFileRenderer();
  const openDownloads = new Set<{ userId: string; spools: Spool[] }>();

  async function streamDownload(
    response: Response,
    userId: string,
    { content, ...entry }: Download,
  ): Promise<void> {
    const entryId = await insertExportLogEntry(pool, { ...entry, userId });
    response.attachment(entry.fileName).type(EXPORT_MEDIA_TYPES[entry.format]);
    response.setTimeout(IDLE_TIMEOUT_MS, () => response.destroy());
    let isComplete = false;
    try {
      await pipeline(Readable.from(content, { objectMode: false }), response);
      isComplete = true;
    } finally {
      await setExportOutcome(pool, entryId, isComplete ? 'completed' : 'interrupted').catch(error =>
        logger.warn({ err: error, entryId }, 'Storing the outcome of a download failed'),
      );
    }
  }

  return async ({ session: { user }, response }, prepareDownload) => {
    const openCount = [...openDownloads].filter(({ userId }) => userId === user.id).length;
    if (openCount >= LIMITS.openDownloadsPerUser) {
      throw new HttpError(
        'rate_limited',
        'Wait for one of your downloads to finish, then try again.',
      );
    }

    const openDownload = { userId: user.id, spools: new Array<Spool>() };
    const spoolRows: SpoolFactory = async (query, encodeRows) => {
      const yieldToRequests = createPacer(pool, () => limitQueries.activeCount);
      const spool = await limitQueries(() => createSpool(pool, query, yieldToRequests, encodeRows));
      openDownload.spools.push(spool);
      return spool;
    };

    openDownloads.add(openDownload);
    try {
      await streamDownload(response, user.id, await prepareDownload(spoolRows, renderFile));
    } finally {
      openDownloads.delete(openDownload);
      await Promise.all(openDownload.spools.map(spool => spool.close()));
    }
  };
}
