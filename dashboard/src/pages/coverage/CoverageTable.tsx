import {
  COUNT_NAME_BY_STATUS,
  COVERAGE_STATUS_LABELS,
  COVERAGE_STATUSES,
  formatInteger,
  formatVisitedPercent,
  type AddressFilters,
  type Coverage,
  type MunicipalityCoverage,
} from '@aftermark/domain';
import { Badge, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { CoverageBar } from '../../components/CoverageBar';
import { DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { TextLink } from '../../components/TextLink';
import { useAddressesUrl } from '../../hooks/usePageUrl';

/** `municipalityId` is absent in the total. */
type Row = Omit<MunicipalityCoverage, 'id'> & Pick<AddressFilters, 'municipalityId'>;

export function CoverageTable({ coverage }: { coverage: Coverage }): ReactNode {
  const getAddressesUrl = useAddressesUrl();
  const { municipalities } = coverage;
  const rows: Row[] = [
    ...municipalities.map(row => ({ ...row, municipalityId: row.id ?? 'none' })),
    { ...coverage, name: 'Total', isVisited: municipalities.some(row => row.isVisited) },
  ];
  const renderLink = (
    { municipalityId }: Row,
    text: string,
    status?: AddressFilters['status'],
  ): ReactNode => (
    <TextLink
      to={getAddressesUrl({ municipalityId, status })}
      display="block"
      fw={municipalityId ? undefined : 700}
    >
      {text}
    </TextLink>
  );

  const columns: Column<Row>[] = [
    { header: 'Municipality', renderCell: row => renderLink(row, row.name) },
    {
      header: 'Share by status',
      isHeaderHidden: true,
      width: '26%',
      visibleFrom: 'md',
      renderCell: row => <CoverageBar counts={row} />,
    },
    {
      header: 'Visited',
      align: 'right',
      renderCell: row => {
        if (!row.isVisited)
          return <Badge color="warning">{COVERAGE_STATUS_LABELS.unvisited}</Badge>;
        return row.addressCount > 0 && renderLink(row, formatVisitedPercent(row), 'visited');
      },
    },
    ...COVERAGE_STATUSES.map((status): Column<Row> => ({
      header: COVERAGE_STATUS_LABELS[status],
      align: 'right',
      renderCell: row =>
        row.isVisited || status === 'unvisited' ? (
          renderLink(row, formatInteger(row[COUNT_NAME_BY_STATUS[status]]), status)
        ) : (
          <Text c="dimmed">–</Text>
        ),
    })),
    {
      header: 'Addresses',
      align: 'right',
      renderCell: row => renderLink(row, formatInteger(row.addressCount)),
    },
  ];

  return (
    <Panel title="By municipality" isFlush>
      <DataTable
        label="Coverage by municipality"
        columns={columns}
        rows={rows}
        getRowKey={row => row.municipalityId ?? 'total'}
      />
    </Panel>
  );
}
