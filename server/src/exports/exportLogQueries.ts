import { exportLogEntrySchema, type ExportLogEntry } from '@aftermark/domain';
import { z } from 'zod';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { decodeCursor, splitPage } from '../http/pageCursor';

const PAGE_SIZE = 50;
const ENTRY_COLUMNS = selectProperties(
  'export_log',
  exportLogEntrySchema.omit({ userName: true }).keyof().options,
);

export interface NewExportLogEntry extends Omit<
  ExportLogEntry,
  'id' | 'userName' | 'startedAt' | 'outcome'
> {
  incidentId: string;
  userId: string;
}

/** Returns the id of the entry. */
export async function insertExportLogEntry(
  database: Queryable,
  entry: NewExportLogEntry,
): Promise<number> {
  const { rows } = await database.query<{ id: number }>(
    `INSERT INTO export_log
       (incident_id, user_id, file_name, format, filters, record_count, personal_data, special_needs)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [
      entry.incidentId,
      entry.userId,
      entry.fileName,
      entry.format,
      entry.filters,
      entry.recordCount,
      entry.personalData,
      entry.specialNeeds,
    ],
  );
  return rows[0]!.id;
}

export async function setExportOutcome(
  database: Queryable,
  id: number,
  outcome: ExportLogEntry['outcome'],
): Promise<void> {
  await database.query('UPDATE export_log SET outcome = $2 WHERE id = $1', [id, outcome]);
}

export async function listExportLog(
  database: Queryable,
  incidentId: string,
  cursor: string | undefined,
): Promise<{ entries: ExportLogEntry[]; cursor: string | null }> {
  const [lastId] = cursor ? decodeCursor(z.tuple([z.int()]), cursor) : [Number.MAX_SAFE_INTEGER];
  const { rows } = await database.query<ExportLogEntry>(
    `SELECT ${ENTRY_COLUMNS}, users.display_name AS "userName"
     FROM export_log JOIN users ON users.id = export_log.user_id
     WHERE incident_id = $1 AND export_log.id < $2 ORDER BY export_log.id DESC LIMIT $3`,
    [incidentId, lastId, PAGE_SIZE + 1],
  );
  const page = splitPage(rows, PAGE_SIZE, entry => [entry.id]);
  return { entries: page.pageRows, cursor: page.cursor };
}
