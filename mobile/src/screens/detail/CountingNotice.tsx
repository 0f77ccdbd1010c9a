import { describeExcluder, EXCLUSION_REASON_LABELS } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice, type ButtonProps } from '../../components/ui';
import { getOtherPrimaryId } from '../../rules/visitRules';
import type { LocalAssessment } from '../../types/assessments';
import type { RootScreenProps } from '../../types/navigation';

/** Why a record is not the one that counts. It reads no field of any other record. */
export function CountingNotice({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const navigation = useNavigation<RootScreenProps<'AssessmentDetail'>['navigation']>();
  const { exclusionReason, supersededById, isOwn } = assessment;
  const primaryId = getOtherPrimaryId(assessment);
  const createLink = (label: string, assessmentId: string): ButtonProps => ({
    label,
    icon: 'open-outline',
    onPress: () => navigation.push('AssessmentDetail', { assessmentId }),
  });

  if (supersededById) {
    return (
      <Notice
        tone="accent"
        icon="layers"
        title="Replaced by a correction"
        message="This record is kept as it was written, and needs no more work."
        action={createLink('View the correction', supersededById)}
      />
    );
  }
  if (exclusionReason) {
    const sentences = [
      describeExcluder(assessment),
      'The record is kept, but is not in the totals.',
    ];
    return (
      <Notice
        icon="remove-circle-outline"
        title={EXCLUSION_REASON_LABELS[exclusionReason]}
        message={sentences.filter(Boolean).join(' ')}
      />
    );
  }
  if (!primaryId) return null;
  if (primaryId === assessment.supersedesId) {
    return (
      <Notice
        tone="accent"
        icon="layers"
        message="The approved original counts until this correction is approved."
      />
    );
  }
  return (
    <Notice
      tone="accent"
      icon="layers"
      title="Another visit is primary"
      message={`That visit sets the property’s designation, so it is not counted twice. Nothing is lost: ${isOwn ? 'your' : 'these'} photos, contacts and notes stay with the property.`}
      action={createLink('View the primary visit', primaryId)}
    />
  );
}
