import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { AssessmentStatus } from '../enumValues';
import { LIMITS } from '../limits';
import { createOptionalTextSchema, idSchema, optionalNameSchema } from '../primitives';

/** The origin of a record that was not made on site. Its `visitedAt` stands for a date only. */
export const recordSourceSchema = z.object({
  kind: z.enum(['paper', 'spreadsheet']),
  /** Who saw the property, where the sheet says. They need no account. */
  observerName: createOptionalTextSchema(LIMITS.nameLength),
  /** The next three are set by a spreadsheet import. */
  fileName: optionalNameSchema,
  rowNumber: z.int32().min(1).optional(),
  /** The record that a changed row replaced. */
  replacedId: idSchema.optional(),
});
export type RecordSource = z.output<typeof recordSourceSchema>;

export const RECORD_SOURCE_LABELS: Record<RecordSource['kind'], string> = {
  paper: 'From a paper sheet',
  spreadsheet: 'From a spreadsheet',
};

/** "From a paper sheet", or "From a spreadsheet (barre.csv, row 12)". */
export function describeRecordSource({ kind, fileName, rowNumber }: RecordSource): string {
  const details = [fileName, rowNumber && `row ${rowNumber}`].filter(Boolean).join(', ');
  return RECORD_SOURCE_LABELS[kind] + (details && ` (${details})`);
}

interface RecordOrigin {
  source?: RecordSource;
  supersedesId: string | null;
  status: AssessmentStatus;
}

/**
 * An import can hold thousands of records, so its admin's phone treats them as a teammate's: it
 * holds their summaries, and Home does not list them. A user's correction inherits its `source`.
 */
export function isImportedRecord({ source, supersedesId, status }: RecordOrigin): boolean {
  return (
    source?.rowNumber !== undefined &&
    supersedesId === (source.replacedId ?? null) &&
    status !== 'draft'
  );
}

/** Whether the phone of `user` holds `record` as its own. */
export function isOwnRecord(
  record: RecordOrigin & { assessorId: string },
  user: { id: string },
): boolean {
  return record.assessorId === user.id && !isImportedRecord(record);
}

/** Local noon of the ISO 8601 `date`, which is the same date in every US time zone. */
export function getVisitTimeOfDate(date: string): string {
  return parseISO(`${date}T12:00`).toISOString();
}
