import type { AftermarkClient } from '@aftermark/api-client';
import type { FollowUpStatus } from '@aftermark/domain';
import type { TestWrite } from './assessmentWrites';

export const URGENT_NEED: Partial<TestWrite> = {
  specialNeedsCategories: ['oxygen'],
  specialNeedsNote: 'Concentrator, 4 hours of battery',
  utilities: ['electric'],
  contactName: 'Maria Holt',
  contactPhone: '8025550142',
};

interface ApiUser {
  client: AftermarkClient;
}

export function fetchFollowUp({ client }: ApiUser, { id }: { id: string }) {
  return client.getFollowUpEntry({ params: { id } });
}

/** Updates the special-needs entry of a visit's property, with its present version. */
export async function setFollowUpStatus(
  user: ApiUser,
  { id }: { id: string },
  status: FollowUpStatus,
  note?: string,
) {
  const { version } = await fetchFollowUp(user, { id });
  await user.client.updateFollowUp({ params: { id }, body: { version, status, note } });
}
