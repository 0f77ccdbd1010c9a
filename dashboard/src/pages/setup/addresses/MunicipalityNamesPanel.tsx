import {
  formatCount,
  formatInteger,
  qualifyMunicipalityNames,
  type AddressSummary,
} from '@aftermark/domain';
import { Badge, NativeSelect, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { DataTable, type Column } from '../../../components/DataTable';
import { Panel } from '../../../components/Panel';

type MunicipalityNameEntry = AddressSummary['municipalityNames'][number];

function MunicipalitySelect({
  entry: { name, municipalityId, isMapped },
}: {
  entry: MunicipalityNameEntry;
}): ReactNode {
  const municipalities = useApiQuery('listMunicipalities', {}).data?.municipalities ?? [];
  const { mutate } = useApiMutation('mapMunicipalityName', {
    getSuccessMessage: () => `Saved the municipality for ${name}.`,
  });
  const options = qualifyMunicipalityNames(municipalities)
    .filter(({ active }) => active)
    .map(municipality => ({ value: municipality.id, label: municipality.name }));
  if (isMapped) options.unshift({ value: '', label: 'Match by name' });
  else if (municipalityId === null) options.unshift({ value: '', label: 'Choose…' });
  return (
    <NativeSelect
      aria-label={`Municipality for ${name}`}
      miw="min(10rem, 60vw)"
      data={options}
      value={municipalityId ?? ''}
      onChange={event =>
        mutate({ body: { name, municipalityId: event.currentTarget.value || null } })
      }
    />
  );
}

function MatchBadge({ entry }: { entry: MunicipalityNameEntry }): ReactNode {
  if (entry.municipalityId === null) return <Badge color="warning">No match</Badge>;
  return <Badge color="success">{entry.isMapped ? 'Chosen' : 'Matched'}</Badge>;
}

const COLUMNS: Column<MunicipalityNameEntry>[] = [
  { header: 'Name in the file', renderCell: ({ name }) => <Text fw={600}>{name}</Text> },
  {
    header: 'Addresses',
    visibleFrom: 'xs',
    renderCell: ({ pointCount }) => formatInteger(pointCount),
  },
  { header: 'Status', visibleFrom: 'sm', renderCell: entry => <MatchBadge entry={entry} /> },
  {
    header: 'Municipality',
    width: '45%',
    renderCell: entry => <MunicipalitySelect entry={entry} />,
  },
];

export function MunicipalityNamesPanel({
  entries,
}: {
  entries: MunicipalityNameEntry[];
}): ReactNode {
  const unmatchedCount = entries.filter(entry => entry.municipalityId === null).length;
  return (
    <Panel
      title="Municipality names"
      isFlush
      actions={
        unmatchedCount > 0 && (
          <Text c="dimmed">
            {formatCount(unmatchedCount, 'name has', 'names have')} no match. At those addresses,
            assessors confirm the municipality.
          </Text>
        )
      }
    >
      <DataTable
        label="Municipality names"
        columns={COLUMNS}
        rows={entries}
        getRowKey={entry => entry.name}
      />
    </Panel>
  );
}
