import {
  canReviewAssessment,
  describeLastEvent,
  describeReviewRestriction,
  DESIGNATION_LABELS,
  formatAddress,
  getDuplicateBadgeLevel,
  isAwaitingReview,
  isReviewApplied,
  REVIEW_RESULT_LABELS,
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
import { getErrorMessage, isAppError, isVersionConflict } from '../../store/appError';
import { useIsOnline, useSession } from '../../store/hooks';
import { useReviewAssessmentMutation } from '../../store/reviewEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import { CommentSheet } from './CommentSheet';
import { usePropertyGroup } from './usePropertyGroup';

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
  const { group } = usePropertyGroup(id);
  const [reviewAssessment, { isLoading, error, originalArgs: sentReview, reset }] =
    useReviewAssessmentMutation();
  const [prompt, setPrompt] = useState<'comment' | 'duplicate' | 'revision' | null>(null);
  const [seenVersion, setSeenVersion] = useState(version);

  const isDisabled = !isOnline || isLoading;
  // After a lost response, the next pull shows that the review was stored.
  const isApplied = sentReview !== undefined && isReviewApplied(assessment, sentReview, user.id);
  const isRevised = version !== seenVersion && !isApplied;
  const errorMessage = error && !isApplied ? describeFailure(error) : undefined;
  const hasNoResponse = isAppError(error) && error.code === 'offline';
  if (isApplied && prompt === 'comment') setPrompt(null);
  const canDecide =
    isAwaitingReview(assessment) && canReviewAssessment(assessment, user, 'approve');
  const canReopen = canReviewAssessment(assessment, user, 'reopen');

  async function sendReview(review: Review): Promise<void> {
    const result = await reviewAssessment({ id, ...review });
    const current = isVersionConflict(result.error) ? result.error.currentAssessment : undefined;
    // The server found a duplicate that this phone has not received yet.
    if (current?.needsDecision && current.version === version) {
      reset();
      return setPrompt('duplicate');
    }
    if (result.error) return;
    setPrompt(null);
    showToast(`${REVIEW_RESULT_LABELS[review.action]} ${formatAddress(assessment)}`);
    if (review.action !== 'reopen') onNext();
  }

  function approveAssessment(): void {
    setSeenVersion(version);
    setPrompt(null);
    const needsDecision = group?.needsDecision ?? getDuplicateBadgeLevel(assessment) === 'likely';
    if (needsDecision) setPrompt('duplicate');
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
              isDisabled,
              isLoading: isLoading && prompt === null,
              onPress: isRevised ? () => setPrompt('revision') : approveAssessment,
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
    return isAwaitingReview(assessment) ? (
      <FooterNote>{describeReviewRestriction(user.role)}</FooterNote>
    ) : (
      <Button label="Next assessment" variant="secondary" onPress={onNext} />
    );
  }

  return (
    <>
      {errorMessage && prompt === null && (
        <Notice
          tone="error"
          title={hasNoResponse ? 'Your decision may not be saved' : 'Your decision was not saved'}
          message={errorMessage}
        />
      )}
      {renderButtons()}
      <CommentSheet
        isOpen={prompt === 'comment'}
        action={user.role === 'admin' ? 'reopen' : 'return'}
        assessment={assessment}
        isRevised={isRevised}
        isSending={isLoading}
        errorMessage={errorMessage}
        onSend={sendReview}
        onClose={() => setPrompt(null)}
      />
      <ConfirmDialog
        isOpen={prompt === 'revision' && canDecide}
        title="This assessment changed while it was open"
        icon="refresh"
        message={`${describeLastEvent(assessment)} Its designation is ${assessment.designation ? DESIGNATION_LABELS[assessment.designation] : 'not set'}.`}
        confirmLabel="Approve new version"
        cancelLabel="Look at it again"
        onConfirm={approveAssessment}
        onClose={() => setPrompt(null)}
      />
      <ConfirmDialog
        isOpen={prompt === 'duplicate'}
        title="Decide on the visits first"
        icon="copy"
        message="This property was likely assessed more than once. Before you approve, confirm which visits belong together and which one is primary."
        confirmLabel="Compare the visits"
        onConfirm={() => {
          setPrompt(null);
          navigation.navigate('CompareVisits', { assessmentId: id });
        }}
        onClose={() => setPrompt(null)}
      />
    </>
  );
}
