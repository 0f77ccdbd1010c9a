import { listReviewQueue } from '../repositories/assessmentListRepository';
import type { PageCursor, ReviewQueueQuery } from '../types/assessments';
import type { UserContext } from './UserContext';

interface NextReviewRequest {
  filter: ReviewQueueQuery;
  /** The queue position of the current record. */
  cursor: PageCursor | null;
}

/** Returns the id of the record after `cursor`. Skipped records come up again after the last one. */
export async function findNextReview(
  { database }: UserContext,
  { filter, cursor }: NextReviewRequest,
): Promise<string | null> {
  for (const startCursor of [cursor, null]) {
    const { items } = await listReviewQueue(database, filter, startCursor);
    const nextItem = items.find(item => item.id !== cursor?.id);
    if (nextItem) return nextItem.id;
  }
  return null;
}
