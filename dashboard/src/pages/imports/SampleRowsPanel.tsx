import {
  formatAddress,
  formatDate,
  formatMoney,
  STRUCTURE_TYPE_SHORT_LABELS,
  type ImportSampleRow,
  type LocationSource,
} from '@aftermark/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Caption } from '../../components/Caption';
import { DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';

const PLACEMENT_LABELS: Record<LocationSource, string> = {
  gps: 'Position from the file',
  pin: 'Position from the file',
  address_point: 'County address',
  municipality_center: 'Address to verify',
};

export function SampleRowsPanel({ rows }: { rows: ImportSampleRow[] }): ReactNode {
  const municipalityNames = useMunicipalityNames();
  if (rows.length === 0) return null;
  const columns: Column<ImportSampleRow>[] = [
    { header: 'Row', renderCell: row => row.rowNumber },
    {
      header: 'Address',
      renderCell: row => (
        <>
          <Text fw={600}>{formatAddress(row)}</Text>
          <Caption>
            {municipalityNames[row.municipalityId]} · {PLACEMENT_LABELS[row.locationSource]}
          </Caption>
        </>
      ),
    },
    {
      header: 'Designation',
      renderCell: row => <DesignationBadge designation={row.designation} />,
    },
    { header: 'Type', renderCell: row => STRUCTURE_TYPE_SHORT_LABELS[row.structureType] },
    {
      header: 'Visited',
      renderCell: row => (row.visitedAt ? formatDate(row.visitedAt) : 'Undated'),
    },
    {
      header: 'Loss',
      align: 'right',
      renderCell: row => (row.estimatedLoss === null ? '–' : formatMoney(row.estimatedLoss)),
    },
  ];
  return (
    <Panel title="First records" isFlush>
      <DataTable label="First records" columns={columns} rows={rows} />
    </Panel>
  );
}
