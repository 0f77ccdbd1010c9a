import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatInteger,
  type IncidentSummary,
} from '@aftermark/domain';
import { Box, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { TextLink } from '../../components/TextLink';
import { useAssessmentsUrl, type AssessmentListState } from '../../hooks/usePageUrl';
import { formatCompactMoney } from './formatCompactMoney';

type Row = IncidentSummary['municipalities'][number];

function DesignationBar({ row, maxTotal }: { row: Row; maxTotal: number }): ReactNode {
  return (
    <Group gap={1} wrap="nowrap" w={`${(100 * row.countedTotal) / maxTotal}%`}>
      {DESIGNATIONS.filter(designation => row.countByDesignation[designation] > 0).map(
        designation => (
          <Box
            key={designation}
            h={12}
            miw={2}
            flex={row.countByDesignation[designation]}
            bg={DESIGNATION_COLORS[designation].background}
          />
        ),
      )}
    </Group>
  );
}

export function MunicipalityTable({ municipalities }: { municipalities: Row[] }): ReactNode {
  const getAssessmentsUrl = useAssessmentsUrl();
  const maxTotal = municipalities[0]?.countedTotal ?? 0;
  const renderLink = (
    { municipalityId }: Row,
    content: ReactNode,
    state?: AssessmentListState,
  ): ReactNode => (
    <TextLink to={getAssessmentsUrl({ counted: true, municipalityId, ...state })} display="block">
      {content}
    </TextLink>
  );

  const columns: Column<Row>[] = [
    { header: 'Municipality', renderCell: row => renderLink(row, row.name) },
    {
      header: 'Share by designation',
      isHeaderHidden: true,
      width: '32%',
      visibleFrom: 'md',
      renderCell: row => <DesignationBar row={row} maxTotal={maxTotal} />,
    },
    ...DESIGNATIONS.map((designation): Column<Row> => ({
      header: DESIGNATION_LABELS[designation],
      align: 'right',
      renderCell: row =>
        renderLink(row, formatInteger(row.countByDesignation[designation]), { designation }),
    })),
    {
      header: 'Total',
      align: 'right',
      renderCell: row => renderLink(row, <strong>{formatInteger(row.countedTotal)}</strong>),
    },
    {
      header: 'Estimated loss',
      align: 'right',
      renderCell: row =>
        renderLink(row, formatCompactMoney(row.estimatedLossTotal), { sort: 'estimatedLoss' }),
    },
  ];

  return (
    <Panel title="By municipality" isFlush>
      <DataTable
        label="Totals by municipality"
        columns={columns}
        rows={municipalities}
        getRowKey={row => row.municipalityId}
      />
    </Panel>
  );
}
