import {
  describeChangeCount,
  listChangedFields,
  NOT_RECORDED_LABEL,
  type AssessmentFields,
  type FieldComparison,
} from '@aftermark/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { Caption } from '../Caption';
import { DataTable, type Column } from '../DataTable';
import { Panel } from '../Panel';

const WRAPPING = { overflowWrap: 'anywhere' } as const;

const COLUMNS: Column<FieldComparison>[] = [
  { header: 'Field', width: '30%', renderCell: ({ label }) => <Text c="dimmed">{label}</Text> },
  {
    header: 'Before',
    width: '35%',
    renderCell: ({ leftValue }) => (
      <Text c="dimmed" td={leftValue ? 'line-through' : undefined} style={WRAPPING}>
        {leftValue ?? NOT_RECORDED_LABEL}
      </Text>
    ),
  },
  {
    header: 'After',
    width: '35%',
    renderCell: ({ rightValue }) => (
      <Text fw={600} style={WRAPPING}>
        {rightValue ?? NOT_RECORDED_LABEL}
      </Text>
    ),
  },
];

interface CorrectionChangesProps {
  original: AssessmentFields;
  correction: AssessmentFields;
  /** Says what happens to the original. */
  children: ReactNode;
}

export function CorrectionChanges({
  original,
  correction,
  children,
}: CorrectionChangesProps): ReactNode {
  const changes = listChangedFields(
    { ...original, municipalityName: useMunicipalityName(original.municipalityId) },
    { ...correction, municipalityName: useMunicipalityName(correction.municipalityId) },
  );
  return (
    <Panel isFlush title={describeChangeCount(changes)}>
      {changes.length > 0 && (
        <DataTable label="Changes" columns={COLUMNS} rows={changes} getRowKey={row => row.name} />
      )}
      <Caption px="md" py="sm">
        {children}
      </Caption>
    </Panel>
  );
}
