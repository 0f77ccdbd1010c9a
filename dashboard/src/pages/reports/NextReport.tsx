import {
  buildPerCapitaTable,
  buildQualityTable,
  buildSbaTable,
  buildTotalsTable,
  formatCell,
  hasFigures,
  idSchema,
  listDamageTables,
  listKeyFigures,
  type KeyFigure,
  type ReportPreview,
  type ReportTable,
} from '@aftermark/domain';
import { Badge, Box, Group, SimpleGrid, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Caption } from '../../components/Caption';
import { Eyebrow } from '../../components/Eyebrow';
import { FilterSelect } from '../../components/FilterSelect';
import { Panel } from '../../components/Panel';
import { useUrlState } from '../../hooks/useUrlState';
import { ReportCards } from './ReportCards';
import { ReportChecks } from './ReportChecks';
import { ReportTablePanel } from './ReportTablePanel';
import { UnsyncedPhones } from './UnsyncedPhones';

const urlStateSchema = z.object({ municipalityId: idSchema.optional() });

function renderTable(table: ReportTable): ReactNode {
  return <ReportTablePanel key={table.title} table={table} />;
}

function KeyFigurePanel({ figures }: { figures: KeyFigure[] }): ReactNode {
  return (
    <Panel title="Key figures">
      <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }} spacing="xl" verticalSpacing="md">
        {figures.map(({ label, value, type, detail }) => (
          <div key={label}>
            <Eyebrow>{label}</Eyebrow>
            <Text fz="xl" fw={700}>
              {formatCell(value, { type })}
            </Text>
            <Caption>{detail}</Caption>
          </div>
        ))}
      </SimpleGrid>
    </Panel>
  );
}

export function NextReport({ preview }: { preview: ReportPreview }): ReactNode {
  const { number, previousNumber, needsLastSentNumber, jurisdiction, municipalities } = preview;
  const [urlState, updateUrlState] = useUrlState(urlStateSchema);
  const municipality = municipalities.find(({ id }) => id === urlState.municipalityId);
  const area = municipality ?? jurisdiction;
  const narrowTables = [
    ...(municipality ? [] : [buildPerCapitaTable(preview)]),
    buildSbaTable(area),
    buildQualityTable(area),
    ...(area.changes ? [buildTotalsTable(area)] : []),
  ].filter(hasFigures);
  return (
    <>
      <Group justify="space-between" gap="sm">
        <Box flex="100 1 18rem">
          <Group gap="xs">
            <Title order={2} fz="xl">
              Initial Damage Assessment
            </Title>
            <Badge color="mutedText">
              {needsLastSentNumber ? 'Not issued' : `Report ${number}, not issued`}
            </Badge>
          </Group>
          <Caption mt="xxs">
            These figures are live, and rounded to the dollar. Issuing freezes them and adds the
            street sheet.
          </Caption>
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
      <UnsyncedPhones preview={preview} />
      <ReportCards
        area={area}
        municipalityId={municipality?.id}
        previousNumber={previousNumber ?? 0}
      />
      <KeyFigurePanel figures={listKeyFigures(preview, area)} />
      {!municipality && <ReportChecks preview={preview} />}
      {listDamageTables(preview, area).map(renderTable)}
      <SimpleGrid cols={{ base: 1, lg: narrowTables.length === 3 && !area.changes ? 3 : 2 }}>
        {narrowTables.map(renderTable)}
      </SimpleGrid>
    </>
  );
}
