import {
  compareVisits,
  formatCount,
  NOT_RECORDED_LABEL,
  type NumberedVisit,
  type VisitComparison,
} from '@aftermark/domain';
import { Checkbox, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoGitCompareOutline } from 'react-icons/io5';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { getCssColor } from '../../theme/mantineTheme';
import { DataTable, type Column } from '../DataTable';
import { Panel } from '../Panel';

const LABEL_WIDTH_PERCENT = 25;

const LABEL_COLUMN: Column<VisitComparison> = {
  header: 'Field',
  width: `${LABEL_WIDTH_PERCENT}%`,
  renderCell: ({ label, agreement }) => (
    <Group gap="xs" wrap="nowrap">
      <Text c="dimmed">{label}</Text>
      {agreement === 'conflict' && (
        <IoGitCompareOutline role="img" aria-label="Disagreement" color={getCssColor('warning')} />
      )}
    </Group>
  ),
};

function describeDifferences(fields: VisitComparison[]): string {
  const conflictCount = fields.filter(field => field.agreement === 'conflict').length;
  const otherCount = fields.length - conflictCount;
  const conflicts =
    conflictCount === 0 ? 'No disagreements' : formatCount(conflictCount, 'disagreement');
  return otherCount === 0
    ? conflicts
    : `${conflicts}, ${formatCount(otherCount, 'other difference')}`;
}

export function FieldDifferences({ visits }: { visits: NumberedVisit[] }): ReactNode {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const municipalityNames = useMunicipalityNames();
  const fields = compareVisits(
    visits.map(visit => ({
      ...visit,
      municipalityName: municipalityNames[visit.municipalityId ?? ''] ?? null,
    })),
  );
  const differingFields = fields.filter(field => field.agreement !== 'equal');
  const visitColumns = visits.map(({ visitNumber }, index): Column<VisitComparison> => ({
    header: `Visit ${visitNumber}`,
    width: `${(100 - LABEL_WIDTH_PERCENT) / visits.length}%`,
    renderCell: ({ values, agreement }) =>
      values[index] === null ? (
        <Text c="dimmed">{NOT_RECORDED_LABEL}</Text>
      ) : (
        <Text fw={agreement === 'conflict' ? 600 : 400}>{values[index]}</Text>
      ),
  }));
  return (
    <Panel
      isFlush
      title={describeDifferences(differingFields)}
      actions={
        <Checkbox
          label="Show matching fields"
          checked={isShowingAll}
          onChange={event => setIsShowingAll(event.currentTarget.checked)}
        />
      }
    >
      <DataTable
        label="Fields of each visit"
        columns={[LABEL_COLUMN, ...visitColumns]}
        rows={isShowingAll ? fields : differingFields}
        getRowKey={field => field.name}
      />
    </Panel>
  );
}
