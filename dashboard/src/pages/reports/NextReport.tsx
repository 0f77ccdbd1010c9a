import {
  buildHomesTable,
  buildMunicipalityTable,
  buildPerCapitaTable,
  buildPublicDamageTable,
  buildQualityTable,
  buildSbaTable,
  buildSummaryTable,
  buildTotalsTable,
  idSchema,
  type ReportPreview,
} from '@aftermark/domain';
import { Badge, Box, Group, SimpleGrid, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FilterSelect } from '../../components/FilterSelect';
import { useUrlState } from '../../hooks/useUrlState';
import { ReportCards } from './ReportCards';
import { ReportChecks } from './ReportChecks';
import { ReportTablePanel } from './ReportTablePanel';

const urlStateSchema = z.object({ municipalityId: idSchema.optional() });

export function NextReport({ preview }: { preview: ReportPreview }): ReactNode {
  const { number, incident, jurisdiction, municipalities } = preview;
  const [urlState, updateUrlState] = useUrlState(urlStateSchema);
  const municipality = municipalities.find(({ id }) => id === urlState.municipalityId);
  const area = municipality ?? jurisdiction;
  return (
    <>
      <Group justify="space-between" gap="sm">
        <Box flex="100 1 18rem">
          <Group gap="xs">
            <Title order={2} fz="xl">
              Initial Damage Assessment
            </Title>
            <Badge color="mutedText">Report {number}, not issued</Badge>
          </Group>
          <Text size="sm" c="dimmed" mt="xxs">
            These figures are live, and rounded to the dollar. Issuing freezes them and adds the
            street sheet.
          </Text>
        </Box>
        <Box flex="1 1 15rem">
          <FilterSelect
            label="Municipality"
            anyLabel="Whole jurisdiction"
            labelsByValue={Object.fromEntries(municipalities.map(({ id, name }) => [id, name]))}
            value={municipality?.id}
            onChange={municipalityId => updateUrlState({ municipalityId })}
          />
        </Box>
      </Group>
      <ReportCards area={area} municipalityId={municipality?.id} reportNumber={number} />
      {!municipality && <ReportChecks preview={preview} />}
      <ReportTablePanel table={buildSummaryTable(area)} />
      {!municipality && <ReportTablePanel table={buildMunicipalityTable(preview)} />}
      <ReportTablePanel table={buildHomesTable(area, incident.hazardType, 'primary')} />
      <ReportTablePanel table={buildHomesTable(area, incident.hazardType, 'non_primary')} />
      <ReportTablePanel table={buildPublicDamageTable(preview, area)} />
      <SimpleGrid cols={{ base: 1, lg: municipality || area.changes ? 2 : 3 }}>
        {!municipality && <ReportTablePanel table={buildPerCapitaTable(preview)} />}
        <ReportTablePanel table={buildSbaTable(area)} />
        <ReportTablePanel table={buildQualityTable(area)} />
        {area.changes && <ReportTablePanel table={buildTotalsTable(area)} />}
      </SimpleGrid>
    </>
  );
}
