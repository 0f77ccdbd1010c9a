import { formatMoney, STRUCTURE_TYPE_LABELS, type Assessment } from '@aftermark/domain';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { DesignationBadge } from './DesignationBadge';
import { StatusBadges } from './StatusBadges';

export function RecordSummary({ assessment }: { assessment: Assessment }): ReactNode {
  const municipalityName = useMunicipalityName(assessment.municipalityId);
  const { structureType, estimatedLoss, assessorName } = assessment;
  const details = [
    municipalityName,
    structureType && STRUCTURE_TYPE_LABELS[structureType],
    estimatedLoss !== null && `${formatMoney(estimatedLoss)} estimated loss`,
    `Assessed by ${assessorName}`,
  ];
  return (
    <Group gap="xs">
      <DesignationBadge designation={assessment.designation} />
      <StatusBadges assessment={assessment} />
      <Text c="dimmed">{details.filter(Boolean).join(' · ')}</Text>
    </Group>
  );
}
