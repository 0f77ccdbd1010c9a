import { NetworkError } from '@aftermark/api-client';
import {
  encodeCsvHeader,
  encodeCsvRows,
  EXPORT_MEDIA_TYPES,
  formatAddress,
  getLocalTimeZone,
  listExportColumns,
  NO_DISCLOSURE,
  type ExportFormat,
  type ExportRecord,
} from '@aftermark/domain';
import { listOwnAssessments } from '../repositories/assessmentListRepository';
import { findAssessment } from '../repositories/assessmentRepository';
import type { AssessmentListItem, OwnAssessmentFilter, PageCursor } from '../types/assessments';
import { ActionError } from '../types/errors';
import type { UserContext } from './UserContext';

const SHARED_FILE_DIRECTORY = 'shared';
const MAX_FILE_NAME_LENGTH = 80;
/** A sheet with 20 photos is a few megabytes. */
const SHEET_TIMEOUT_MS = 120_000;

export interface ListShareRequest extends OwnAssessmentFilter {
  incidentName: string;
}

/** ASCII only, because the name becomes part of a URI that other apps parse. */
function toFileName(title: string): string {
  const words =
    title
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .match(/[a-z\d]+/gi) ?? [];
  return words.join('-').slice(0, MAX_FILE_NAME_LENGTH);
}

async function shareBytes(
  { services: { files, sharing } }: UserContext,
  title: string,
  format: ExportFormat,
  bytes: Uint8Array,
): Promise<void> {
  // The receiving app may read a file after the share sheet closes, so the next share deletes it.
  for (const fileName of await files.listFileNames(files.getCacheUri(SHARED_FILE_DIRECTORY))) {
    await files.deleteFile(files.getCacheUri(`${SHARED_FILE_DIRECTORY}/${fileName}`));
  }
  const uri = files.getCacheUri(`${SHARED_FILE_DIRECTORY}/${toFileName(title)}.${format}`);
  await files.writeBytes(uri, bytes);
  await sharing.shareFile({ uri, mimeType: EXPORT_MEDIA_TYPES[format], title });
}

function toExportRecord(item: AssessmentListItem): ExportRecord {
  const isCountKnown = item.syncState === 'synced';
  return { ...item, isCounted: item.status !== 'draft' && (isCountKnown ? item.isCounted : null) };
}

/** Shares the records that Home lists for the same filter. It needs no connection. */
export async function shareAssessmentList(
  context: UserContext,
  { incidentName, ...filter }: ListShareRequest,
): Promise<void> {
  const columns = listExportColumns(NO_DISCLOSURE);
  let csv = encodeCsvHeader(columns);
  let cursor: PageCursor | null = null;
  do {
    const page = await listOwnAssessments(context.database, filter, cursor);
    csv += encodeCsvRows(columns, page.items.map(toExportRecord));
    cursor = page.nextCursor;
  } while (cursor);
  await shareBytes(context, `${incidentName} assessments`, 'csv', new TextEncoder().encode(csv));
}

function createOfflineError(): ActionError {
  return new ActionError(
    'offline',
    'The property sheet needs a connection. You can still share your list from Home.',
  );
}

/** Shares the server's PDF of a record, so the server must have the revision that the phone shows. */
export async function sharePropertySheet(context: UserContext, id: string): Promise<void> {
  let assessment = await findAssessment(context.database, id);
  if (assessment?.syncState === 'pending') {
    const failure = await context.sync.syncRecords();
    if (failure === 'offline') throw createOfflineError();
    assessment = await findAssessment(context.database, id);
  }
  if (assessment?.syncState !== 'synced') {
    throw new ActionError(
      'validation_failed',
      'You can share the sheet once this assessment is submitted and synced.',
    );
  }

  const bytes = await context.api
    .downloadPropertySheet({
      params: { id },
      query: { ...NO_DISCLOSURE, timeZone: getLocalTimeZone() },
      timeoutMs: SHEET_TIMEOUT_MS,
    })
    .catch((error: unknown) => {
      throw error instanceof NetworkError ? createOfflineError() : error;
    });
  await shareBytes(context, `${formatAddress(assessment)} property sheet`, 'pdf', bytes);
}
