// The draft is a snapshot of the group. It is replaced only with a notice that says so, so that a
// tap never decides on, or undoes, something that the reviewer has not seen.
import {
  createGroupDraft,
  DECISION_UNDONE_MESSAGE,
  describeDecisionResult,
  isGroupMatch,
  toDecisionRequest,
  type GroupDraft,
  type PropertyGroup,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { QueryState } from '../../components/QueryFallback';
import { useToast } from '../../components/ui';
import {
  useDecidePropertyMutation,
  useUndoPropertyDecisionMutation,
} from '../../store/reviewEndpoints';
import type { RootStackParamList } from '../../types/navigation';
import { usePropertyGroup } from './usePropertyGroup';

export interface DecisionEditor {
  query: QueryState;
  /** `null` until the group has loaded. */
  draft: GroupDraft | null;
  /** The server's group, when it has changed since `draft` was created. */
  newerGroup: PropertyGroup | null;
  isSending: boolean;
  /** Of the last decision or undo. */
  error: unknown;
  editDraft(draft: GroupDraft): void;
  resetDraft(group: PropertyGroup): void;
  saveDraft(draft: GroupDraft): Promise<void>;
  undoDecision(draft: GroupDraft): Promise<void>;
}

export function useGroupDecision({
  assessmentId,
  otherAssessmentId,
}: RootStackParamList['CompareVisits']): DecisionEditor {
  const navigation = useNavigation();
  const showToast = useToast();
  const { group, ...query } = usePropertyGroup(assessmentId);
  const [decideProperty, { isLoading: isDeciding }] = useDecidePropertyMutation();
  const [undoPropertyDecision, { isLoading: isUndoing }] = useUndoPropertyDecisionMutation();
  const [draft, setDraft] = useState<GroupDraft | null>(null);
  const [error, setError] = useState<unknown>();
  const isSending = isDeciding || isUndoing;

  function resetDraft(nextGroup: PropertyGroup): void {
    setError(undefined);
    setDraft(
      createGroupDraft(
        nextGroup,
        related => isGroupMatch(related) || related.assessment.id === otherAssessmentId,
      ),
    );
  }
  if (group && !draft) resetDraft(group);

  // The response has the group of `params.id`, which a decision can move away from the primary.
  const params = { id: assessmentId };

  async function saveDraft(editedDraft: GroupDraft): Promise<void> {
    const result = await decideProperty({ ...toDecisionRequest(editedDraft), params });
    if (result.error) return setError(result.error);
    resetDraft(result.data.group);
    showToast(describeDecisionResult(editedDraft.partition.length));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function undoDecision({ group: { groupVersion } }: GroupDraft): Promise<void> {
    const result = await undoPropertyDecision({ params, body: { groupVersion } });
    if (result.error) return setError(result.error);
    resetDraft(result.data.group);
    showToast(DECISION_UNDONE_MESSAGE);
  }

  const isStale = !isSending && group && group.groupVersion !== draft?.group.groupVersion;
  return {
    query,
    draft,
    newerGroup: isStale ? group : null,
    isSending,
    error,
    editDraft: setDraft,
    resetDraft,
    saveDraft,
    undoDecision,
  };
}
