import type { AftermarkClient } from '@aftermark/api-client';
import type { SyncPage } from '@aftermark/domain';

/** Pulls until `hasMore` is false, and merges the pages. */
export async function pullAllChanges(
  { client }: { client: AftermarkClient },
  since?: string,
): Promise<SyncPage> {
  const page = await client.pullChanges({ query: { since } });
  if (!page.hasMore) return page;
  const rest = await pullAllChanges({ client }, page.cursor);
  return {
    municipalities: [...page.municipalities, ...rest.municipalities],
    incidents: [...page.incidents, ...rest.incidents],
    assessments: [...page.assessments, ...rest.assessments],
    teamAssessments: [...page.teamAssessments, ...rest.teamAssessments],
    deletedAssessmentIds: [...page.deletedAssessmentIds, ...rest.deletedAssessmentIds],
    cursor: rest.cursor,
    hasMore: false,
    restartReason: page.restartReason,
  };
}
