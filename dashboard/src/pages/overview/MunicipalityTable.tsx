import {
  COVERAGE_STATUS_LABELS,
  describeLossCoverage,
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatInteger,
  formatLoss,
  formatVisitedPercent,
  getCountedLoss,
  isLossUnknown,
  type Coverage,
  type IncidentSummary,
  type MunicipalityCoverage,
} from '@aftermark/domain';
import { Badge, Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { TextLink } from '../../components/TextLink';
import { useAddressesUrl, usePropertiesUrl, type PropertyListState } from '../../hooks/usePageUrl';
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

function LossCell({ row }: { row: Row }): ReactNode {
  const loss = getCountedLoss(row);
  return (
    <>
      {formatLoss(loss, formatCompactMoney)}
      {!isLossUnknown(loss) && (
        <Text size="xs" c="dimmed">
          {describeLossCoverage(loss)}
        </Text>
      )}
    </>
  );
}

function VisitedCell({ coverage }: { coverage: MunicipalityCoverage }): ReactNode {
  const getAddressesUrl = useAddressesUrl();
  if (!coverage.isVisited) return <Badge color="warning">{COVERAGE_STATUS_LABELS.unvisited}</Badge>;
  return (
    coverage.addressCount > 0 && (
      <TextLink
        to={getAddressesUrl({ municipalityId: coverage.id!, status: 'visited' })}
        display="block"
      >
        {formatVisitedPercent(coverage)}
      </TextLink>
    )
  );
}

interface MunicipalityTableProps {
  municipalities: Row[];
  coverage: Coverage | undefined;
}

/** A municipality without a counted property has no `totals`. */
interface MunicipalityEntry {
  id: string;
  name: string;
  totals?: Row;
  coverage?: MunicipalityCoverage;
}

function listEntries({ municipalities, coverage }: MunicipalityTableProps): MunicipalityEntry[] {
  const entriesById = new Map<string, MunicipalityEntry>(
    municipalities.map(totals => [
      totals.municipalityId,
      { id: totals.municipalityId, name: totals.name, totals },
    ]),
  );
  for (const figures of coverage?.municipalities ?? []) {
    const { id, name } = figures;
    if (id) entriesById.set(id, { ...entriesById.get(id), id, name, coverage: figures });
  }
  return [...entriesById.values()];
}

/** Without a visit, the damage is unknown and not 0. */
function toEntryColumn(column: Column<Row>, index: number): Column<MunicipalityEntry> {
  return {
    ...column,
    renderCell({ name, totals, coverage }) {
      if (totals) return column.renderCell(totals);
      if (index === 0) return name;
      return !column.isHeaderHidden && <Text c="dimmed">{coverage?.isVisited ? 0 : '–'}</Text>;
    },
  };
}

const VISITED_COLUMN: Column<MunicipalityEntry> = {
  header: 'Visited',
  align: 'right',
  renderCell: ({ coverage }) => coverage && <VisitedCell coverage={coverage} />,
};

export function MunicipalityTable({ municipalities, coverage }: MunicipalityTableProps): ReactNode {
  const getPropertiesUrl = usePropertiesUrl();
  const hasVisitedColumn = coverage?.municipalities.some(
    ({ id, addressCount, isVisited }) => id && (addressCount > 0 || !isVisited),
  );
  const maxTotal = municipalities[0]?.countedTotal ?? 0;
  const renderLink = (
    { municipalityId }: Row,
    content: ReactNode,
    state?: PropertyListState,
  ): ReactNode => (
    <TextLink to={getPropertiesUrl({ counted: true, municipalityId, ...state })} display="block">
      {content}
    </TextLink>
  );

  const columns: Column<Row>[] = [
    { header: 'Municipality', renderCell: row => renderLink(row, row.name) },
    {
      header: 'Share by designation',
      isHeaderHidden: true,
      width: '26%',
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
      renderCell: row => renderLink(row, <LossCell row={row} />, { sort: 'estimatedLoss' }),
    },
  ];

  return (
    <Panel title="All properties by municipality" isFlush>
      <DataTable
        label="Totals by municipality"
        columns={columns.map(toEntryColumn).concat(hasVisitedColumn ? VISITED_COLUMN : [])}
        rows={listEntries({ municipalities, coverage })}
      />
    </Panel>
  );
}
