import {
  describeChangeCount,
  isUnapprovedCorrection,
  listChangedFields,
  NOT_RECORDED_LABEL,
  type AssessmentFields,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText, Button, Caption, Card, Column, Notice, SkeletonCards } from '../../components/ui';
import { useMunicipalityName } from '../../hooks/useReferenceData';
import { useWholeAssessment } from '../../hooks/useWholeAssessment';
import type { RootScreenProps } from '../../types/navigation';

interface CorrectionChangesProps {
  correction: AssessmentFields;
  originalId: string;
}

/** The fields in which `correction` differs from the visit, or from its last approved correction. */
export function CorrectionChanges({ correction, originalId }: CorrectionChangesProps): ReactNode {
  const navigation = useNavigation<RootScreenProps<'AssessmentDetail'>['navigation']>();
  const { assessment: original, isLoading, refetch } = useWholeAssessment(originalId);
  const originalMunicipalityName = useMunicipalityName(original?.municipalityId ?? null);
  const municipalityName = useMunicipalityName(correction.municipalityId);
  if (isLoading) return <SkeletonCards cardCount={1} />;
  if (!original) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title="This is a correction"
        message="The record that it corrects is not on this phone, so its changes can’t be listed."
        action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
      />
    );
  }
  if (isUnapprovedCorrection(original)) {
    return <CorrectionChanges correction={correction} originalId={original.supersedesId!} />;
  }

  const changes = listChangedFields(
    { ...original, municipalityName: originalMunicipalityName },
    { ...correction, municipalityName },
  );
  return (
    <Card title={describeChangeCount(changes)} role="group" aria-label="Changes">
      {original.status === 'returned' && original.reviewComment && (
        <AppText color="mutedText">The original was returned: “{original.reviewComment}”</AppText>
      )}
      {changes.map(({ name, label, leftValue, rightValue }) => (
        <Column key={name}>
          <Caption>
            {label} · was {leftValue ?? NOT_RECORDED_LABEL.toLowerCase()}
          </Caption>
          <AppText variant="largeStrong">{rightValue ?? NOT_RECORDED_LABEL}</AppText>
        </Column>
      ))}
      <Button
        label="View the original"
        icon="open-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.push('AssessmentDetail', { assessmentId: originalId })}
      />
      <Caption>The original is kept, and its photos stay with the property.</Caption>
    </Card>
  );
}
