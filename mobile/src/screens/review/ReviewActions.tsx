import {
  canReviewAssessment,
  describeLastEvent,
  formatAddress,
  needsDuplicateDecision,
  REVIEW_RESULT_LABELS,
  REVIEWER_ONLY_MESSAGE,
  type Review,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ButtonRow,
  ConfirmDialog,
  FooterNote,
  Notice,
  useToast,
} from '../../components/ui';
import { getErrorMessage, isAppError } from '../../store/appError';
import { useIsOnline, useSession } from '../../store/hooks';
import { useReviewAssessmentMutation } from '../../store/reviewEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import { CommentSheet } from './CommentSheet';
import { useMatches } from './useMatches';

interface ReviewActionsProps {
  assessment: LocalAssessment;
  onNext: () => void;
}

function describeFailure(error: unknown): string {
  return isAppError(error) && error.currentAssessment
    ? `Someone else acted first. ${describeLastEvent(error.currentAssessment)}`
    : getErrorMessage(error);
}

export function ReviewActions({ assessment, onNext }: ReviewActionsProps): ReactNode {
  const { id, version } = assessment;
  const navigation = useNavigation();
  const showToast = useToast();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const { matches, isError: hasMatchError } = useMatches(id);
  const [reviewAssessment, { isLoading, error }] = useReviewAssessmentMutation();
  const [prompt, setPrompt] = useState<'comment' | 'duplicate' | null>(null);

  const undecidedMatch = matches?.find(needsDuplicateDecision);
  const isDisabled = !isOnline || isLoading;
  const errorMessage = error && describeFailure(error);
  const canDecide = canReviewAssessment(assessment, user, 'approve');
  const canReopen = canReviewAssessment(assessment, user, 'reopen');

  async function sendReview(review: Review): Promise<void> {
    const result = await reviewAssessment({ id, ...review });
    const isConflict = isAppError(result.error) && result.error.code === 'version_conflict';
    if (!result.error || isConflict) setPrompt(null);
    if (result.error) return;
    showToast(`${REVIEW_RESULT_LABELS[review.action]} ${formatAddress(assessment)}`);
    if (review.action !== 'reopen') onNext();
  }

  function approveAssessment(): void {
    if (undecidedMatch) setPrompt('duplicate');
    else void sendReview({ action: 'approve', comment: null, version });
  }

  function renderButtons(): ReactNode {
    if (canDecide) {
      return (
        <ButtonRow
          buttons={[
            {
              label: 'Return',
              icon: 'arrow-undo',
              variant: 'secondary',
              isDisabled,
              onPress: () => setPrompt('comment'),
            },
            {
              label: 'Approve',
              icon: 'checkmark',
              isDisabled: isDisabled || (!matches && !hasMatchError),
              isLoading: isLoading && prompt === null,
              onPress: approveAssessment,
            },
          ]}
        />
      );
    }
    if (canReopen) {
      return (
        <Button
          label="Reopen"
          icon="lock-open-outline"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => setPrompt('comment')}
        />
      );
    }
    return assessment.status === 'submitted' ? (
      <FooterNote>{REVIEWER_ONLY_MESSAGE}</FooterNote>
    ) : (
      <Button label="Next assessment" variant="secondary" onPress={onNext} />
    );
  }

  return (
    <>
      {errorMessage && prompt === null && (
        <Notice tone="error" title="Your decision was not saved" message={errorMessage} />
      )}
      {renderButtons()}
      <CommentSheet
        isOpen={prompt === 'comment' && (canDecide || canReopen)}
        action={canReopen ? 'reopen' : 'return'}
        version={version}
        isSending={isLoading}
        errorMessage={errorMessage}
        onSend={sendReview}
        onClose={() => setPrompt(null)}
      />
      {undecidedMatch && (
        <ConfirmDialog
          isOpen={prompt === 'duplicate'}
          title="One property or two?"
          icon="copy"
          message={`This is likely a duplicate of ${formatAddress(undecidedMatch.other)}, assessed by ${undecidedMatch.other.assessorName}. Decide that before you approve.`}
          confirmLabel="Compare the records"
          onConfirm={() => {
            setPrompt(null);
            const otherAssessmentId = undecidedMatch.other.id;
            navigation.navigate('CompareDuplicates', { assessmentId: id, otherAssessmentId });
          }}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
