import type { AftermarkClient } from '@aftermark/api-client';
import type { ExclusionReason, PropertyGroup } from '@aftermark/domain';

interface ApiUser {
  client: AftermarkClient;
}

interface Visit {
  id: string;
}

export function fetchProperty({ client }: ApiUser, { id }: Visit) {
  return client.getProperty({ params: { id } });
}

/** Each of `visitLists` is one property, its primary first. */
export function sendDecision(
  { client }: ApiUser,
  { id, groupVersion }: PropertyGroup,
  ...visitLists: Visit[][]
) {
  const properties = visitLists.map(visits => ({
    primaryId: visits[0]!.id,
    visitIds: visits.map(visit => visit.id),
  }));
  return client.decideProperty({ params: { id }, body: { groupVersion, properties } });
}

/** Decides with the present version of the first visit's group. */
export async function decideVisits(user: ApiUser, ...visitLists: Visit[][]) {
  return sendDecision(user, await fetchProperty(user, visitLists[0]![0]!), ...visitLists);
}

export function sendUndo({ client }: ApiUser, { id, groupVersion }: PropertyGroup) {
  return client.undoPropertyDecision({ params: { id }, body: { groupVersion } });
}

export function sendExclusion({ client }: ApiUser, { id }: Visit, reason: ExclusionReason | null) {
  return client.setExclusion({ params: { id }, body: { reason } });
}
