import { describeDecisionResult, type PropertyGroup } from '@aftermark/domain';
import { useApiMutation, type ApiMutation } from '../../api/useApiMutation';

export function useDecisionMutation(
  onDecided?: (group: PropertyGroup) => void,
): ApiMutation<'decideProperty'> {
  return useApiMutation('decideProperty', {
    isIdempotent: true,
    getSuccessMessage: (_response, { body }) => describeDecisionResult(body.properties.length),
    onSuccess: ({ group }) => onDecided?.(group),
  });
}
