import {
  compareFields,
  formatCount,
  NOT_RECORDED_LABEL,
  type DuplicatePair,
  type FieldComparison,
} from '@aftermark/domain';
import { Checkbox, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { DataTable, type Column } from '../DataTable';
import { Panel } from '../Panel';
import { PAIR_LABELS } from './describePair';

const COLUMNS: Column<FieldComparison>[] = [
  { header: 'Field', width: '24%', renderCell: ({ label }) => <Text c="dimmed">{label}</Text> },
  ...(['leftValue', 'rightValue'] as const).map((side, index) => ({
    header: `Record ${PAIR_LABELS[index]}`,
    width: '38%',
    renderCell: (field: FieldComparison) =>
      field[side] === null ? (
        <Text c="dimmed">{NOT_RECORDED_LABEL}</Text>
      ) : (
        <Text fw={field.isDifferent ? 600 : 400}>{field[side]}</Text>
      ),
  })),
];

export function FieldDifferences({ pair: { earlier, later } }: { pair: DuplicatePair }): ReactNode {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const fields = compareFields(
    { ...earlier, municipalityName: useMunicipalityName(earlier.municipalityId) },
    { ...later, municipalityName: useMunicipalityName(later.municipalityId) },
  );
  const differingFields = fields.filter(field => field.isDifferent);
  return (
    <Panel
      isFlush
      title={formatCount(differingFields.length, 'field differs', 'fields differ')}
      actions={
        <Checkbox
          label="Show matching fields"
          checked={isShowingAll}
          onChange={event => setIsShowingAll(event.currentTarget.checked)}
        />
      }
    >
      <DataTable
        label="Fields of both records"
        columns={COLUMNS}
        rows={isShowingAll ? fields : differingFields}
        getRowKey={field => field.name}
      />
    </Panel>
  );
}
