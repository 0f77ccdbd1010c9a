import { formatAddress, formatMoney, formatPosition, type SourcePoint } from '@aftermark/domain';
import { Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../../components/DataTable';
import { Eyebrow } from '../../../components/Eyebrow';
import { Panel } from '../../../components/Panel';

const BLANK = '—';

const COLUMNS: Column<SourcePoint>[] = [
  { header: 'Address', renderCell: point => <Text fw={600}>{formatAddress(point)}</Text> },
  { header: 'Municipality', renderCell: point => point.municipalityName ?? BLANK },
  { header: 'ZIP code', renderCell: point => point.postalCode ?? BLANK },
  { header: 'Site type', visibleFrom: 'md', renderCell: point => point.siteType ?? BLANK },
  { header: 'Position', visibleFrom: 'sm', renderCell: point => formatPosition(point) },
  {
    header: 'Structure value',
    align: 'right',
    visibleFrom: 'sm',
    renderCell: ({ structureValue }) =>
      structureValue === null ? BLANK : formatMoney(structureValue),
  },
];

export function PointPreviewTable({ points }: { points: SourcePoint[] }): ReactNode {
  return (
    <Stack gap={4}>
      <Eyebrow>First addresses</Eyebrow>
      <Panel isFlush>
        <DataTable label="First addresses" columns={COLUMNS} rows={points} />
      </Panel>
    </Stack>
  );
}
