import {
  formatInteger,
  STATUS_LABELS,
  STATUS_TONES,
  STRUCTURE_TYPE_LABELS,
  STRUCTURE_TYPES,
  SUBMITTED_STATUSES,
  sumNumbers,
  type IncidentSummary,
  type StatusTone,
} from '@aftermark/domain';
import { Group, Progress, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from '../../components/Panel';
import { TextLink } from '../../components/TextLink';
import { usePropertiesUrl } from '../../hooks/usePageUrl';
import type { Tone } from '../../theme/mantineTheme';

interface BreakdownRowProps {
  label: string;
  count: number;
  total: number;
  tone: Tone | StatusTone;
  to: string;
}

function BreakdownRow({ label, count, total, tone, to }: BreakdownRowProps): ReactNode {
  return (
    <TextLink to={to} display="block" py="xxs">
      <Group gap="sm" wrap="nowrap">
        <Text w="9.5rem">{label}</Text>
        <Progress flex={1} value={(100 * count) / total} color={tone} aria-hidden />
        <Text fw={600} miw="3rem" ta="right">
          {formatInteger(count)}
        </Text>
      </Group>
    </TextLink>
  );
}

export function RecordBreakdown({ summary }: { summary: IncidentSummary }): ReactNode {
  const { countedTotal, countByStatus, countByStructureType } = summary;
  const getPropertiesUrl = usePropertiesUrl();
  const visitCount = sumNumbers(SUBMITTED_STATUSES.map(status => countByStatus[status]));
  return (
    <SimpleGrid cols={{ base: 1, md: 2, lg: 1 }}>
      <Panel title="By structure type">
        {STRUCTURE_TYPES.map(structureType => (
          <BreakdownRow
            key={structureType}
            label={STRUCTURE_TYPE_LABELS[structureType]}
            count={countByStructureType[structureType]}
            total={countedTotal}
            tone="accent"
            to={getPropertiesUrl({ counted: true, structureType })}
          />
        ))}
      </Panel>
      <Panel title="Review status of the visits">
        {SUBMITTED_STATUSES.map(status => (
          <BreakdownRow
            key={status}
            label={STATUS_LABELS[status]}
            count={countByStatus[status]}
            total={visitCount}
            tone={STATUS_TONES[status]}
            to={getPropertiesUrl({ status, reviewable: true })}
          />
        ))}
      </Panel>
    </SimpleGrid>
  );
}
