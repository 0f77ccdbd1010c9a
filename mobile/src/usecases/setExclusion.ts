import type { RequestInput } from '@aftermark/api-client';
import { runOnlineAction } from './runOnlineAction';
import type { UserContext } from './UserContext';

type ExclusionInput = RequestInput<'setExclusion'>['body'] & { id: string };

export async function setExclusion(
  context: UserContext,
  { id, ...body }: ExclusionInput,
): Promise<void> {
  await runOnlineAction(context, async () => ({
    assessments: [await context.api.setExclusion({ params: { id }, body })],
  }));
}
