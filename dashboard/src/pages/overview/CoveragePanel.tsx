import {
  COVERAGE_STATUS_LABELS,
  describeVisitedCount,
  formatVisitedPercent,
  getVisitedCount,
  type Coverage,
} from '@aftermark/domain';
import { Group, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import { CoverageBar } from '../../components/CoverageBar';
import { Panel } from '../../components/Panel';
import { TextLink } from '../../components/TextLink';
import { useAddressesUrl, usePageUrl } from '../../hooks/usePageUrl';
import { useSession } from '../../session/SessionContext';

/** The Coverage page lists the others. */
const MAX_AREA_COUNT = 9;

export function CoveragePanel({ coverage }: { coverage: Coverage }): ReactNode {
  const { organization } = useSession();
  const getPageUrl = usePageUrl();
  const getAddressesUrl = useAddressesUrl();
  const areas = coverage.areas.filter(area => area.addressCount > 0);
  const parts = [
    { ...coverage, id: undefined, name: organization.jurisdictionName },
    ...areas.slice(0, MAX_AREA_COUNT),
  ];
  return (
    <Panel
      title="Addresses visited"
      actions={
        <TextLink to={getPageUrl('/coverage')} c="accent" fz="sm" fw={600}>
          {areas.length > MAX_AREA_COUNT ? `All ${areas.length} areas` : 'Map and areas'}
        </TextLink>
      }
    >
      <SimpleGrid
        cols={{ base: 1, xs: Math.min(parts.length, 2), lg: Math.min(parts.length, 5) }}
        spacing="lg"
        verticalSpacing="md"
      >
        {parts.map(part => (
          <Stack key={part.id ?? 'jurisdiction'} gap={6} pos="relative">
            <Group justify="space-between" gap="xs" wrap="nowrap">
              <TextLink
                to={getAddressesUrl({ areaId: part.id })}
                isStretched
                fw={600}
                fz="md"
                miw={0}
              >
                {part.name}
              </TextLink>
              <Text fw={700} textWrap="nowrap">
                {getVisitedCount(part) > 0
                  ? formatVisitedPercent(part)
                  : COVERAGE_STATUS_LABELS.unvisited}
              </Text>
            </Group>
            <CoverageBar counts={part} />
            <Caption>{describeVisitedCount(part)}</Caption>
          </Stack>
        ))}
      </SimpleGrid>
    </Panel>
  );
}
