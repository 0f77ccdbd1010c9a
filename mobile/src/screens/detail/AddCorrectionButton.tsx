import { canCorrectAssessment } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, useToast } from '../../components/ui';
import { getAssessmentPermissions } from '../../rules/assessmentPermissions';
import { getErrorMessage } from '../../store/appError';
import { useStartCorrectionMutation } from '../../store/assessmentEndpoints';
import { useSession } from '../../store/hooks';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';

/** Absent while the user can still edit or withdraw the record itself. */
export function AddCorrectionButton({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const navigation = useNavigation<RootScreenProps<'AssessmentDetail'>['navigation']>();
  const { user } = useSession();
  const showToast = useToast();
  const [startCorrection, { isLoading }] = useStartCorrectionMutation();
  const { canEdit, canWithdraw } = getAssessmentPermissions(assessment, user);
  const isFinal = !canEdit && !canWithdraw && assessment.syncState === 'synced';
  if (!isFinal || !canCorrectAssessment(assessment, user)) return null;

  async function openCorrection(): Promise<void> {
    const { data: correction, error } = await startCorrection(assessment.id);
    if (!correction) return showToast(getErrorMessage(error), 'error');
    const isEditable = getAssessmentPermissions(correction, user).canEdit;
    navigation.push(isEditable ? 'AssessmentForm' : 'AssessmentDetail', {
      assessmentId: correction.id,
    });
  }

  return (
    <Button
      label="Add a correction"
      icon="create-outline"
      variant="secondary"
      isCompact
      isLoading={isLoading}
      onPress={openCorrection}
    />
  );
}
