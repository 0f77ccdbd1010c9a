import type { RequestInput } from '@aftermark/api-client';
import type { DecisionResult } from '@aftermark/domain';
import { runOnlineAction } from './runOnlineAction';
import type { UserContext } from './UserContext';

/** Rejects with `version_conflict` when `groupVersion` is stale. */
export function decideProperty(
  context: UserContext,
  request: RequestInput<'decideProperty'>,
): Promise<DecisionResult> {
  return runOnlineAction(context, () => context.api.decideProperty(request));
}
