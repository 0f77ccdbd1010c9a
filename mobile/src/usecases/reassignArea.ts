import type { SurveyArea } from '@aftermark/domain';
import { saveReferenceChanges } from '../repositories/referenceRepository';
import type { UserContext } from './UserContext';

/** `version` is the one that the admin saw. After a conflict, the pull delivers the current area. */
export async function reassignArea(
  { api, database, sync }: UserContext,
  { id, ...body }: Pick<SurveyArea, 'id' | 'version' | 'assigneeIds'>,
): Promise<void> {
  try {
    const areas = [await api.updateArea({ params: { id }, body })];
    await database.runTransaction(transaction => saveReferenceChanges(transaction, { areas }));
  } finally {
    sync.requestPull();
  }
}
