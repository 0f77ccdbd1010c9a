import { NetworkError } from '@aftermark/api-client';
import { formatAddress, getLocalTimeZone, NO_DISCLOSURE } from '@aftermark/domain';
import { findAssessment } from '../repositories/assessmentRepository';
import { ActionError } from '../types/errors';
import { shareBytes } from './shareBytes';
import type { UserContext } from './UserContext';

/** A sheet with 20 photos is a few megabytes. */
const SHEET_TIMEOUT_MS = 120_000;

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
