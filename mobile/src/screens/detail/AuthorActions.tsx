import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { DeleteDraftButton } from '../../components/assessments';
import { Button, FooterNote } from '../../components/ui';
import { getAssessmentPermissions } from '../../rules/assessmentPermissions';
import { useWithdrawAssessmentMutation } from '../../store/assessmentEndpoints';
import { useSession } from '../../store/hooks';
import type { LocalAssessment } from '../../types/assessments';

function WithdrawButton({ assessmentId }: { assessmentId: string }): ReactNode {
  const [withdrawAssessment] = useWithdrawAssessmentMutation();
  return (
    <ActionButton
      label="Withdraw to edit"
      icon="arrow-undo-outline"
      variant="secondary"
      confirmation={{
        title: 'Withdraw this assessment?',
        message:
          'It becomes a draft, and leaves the review queue and the totals until you submit it again.',
        confirmLabel: 'Withdraw',
        isDestructive: false,
      }}
      runAction={() => withdrawAssessment(assessmentId)}
    />
  );
}

/** What the creator of a record can do with it in its current status. */
export function AuthorActions({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const navigation = useNavigation();
  const { id: assessmentId, status, syncState } = assessment;
  const { canEdit, canWithdraw, canDelete } = getAssessmentPermissions(
    assessment,
    useSession().user,
  );
  if (syncState === 'conflict') {
    return (
      <Button
        label="Compare versions"
        icon="git-compare"
        onPress={() => navigation.navigate('Conflict', { assessmentId })}
      />
    );
  }
  if (assessment.supersededById)
    return <FooterNote>A correction has replaced this assessment.</FooterNote>;
  if (canWithdraw) return <WithdrawButton assessmentId={assessmentId} />;
  if (!canEdit) {
    return (
      <FooterNote>
        {status === 'approved'
          ? 'An approved assessment is final. To fix it, add a correction.'
          : 'This assessment can’t be edited while it is in review.'}
      </FooterNote>
    );
  }
  return (
    <>
      <Button
        label={status === 'returned' ? 'Edit and resubmit' : 'Edit draft'}
        icon="create"
        onPress={() => navigation.navigate('AssessmentForm', { assessmentId })}
      />
      {canDelete && <DeleteDraftButton assessmentId={assessmentId} />}
    </>
  );
}
