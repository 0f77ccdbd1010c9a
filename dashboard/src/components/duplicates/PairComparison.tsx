import {
  formatAddress,
  formatDateTime,
  STATUS_LABELS,
  STATUS_TONES,
  type Assessment,
  type DuplicatePair,
} from '@aftermark/domain';
import { Badge, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { usePageUrl } from '../../hooks/usePageUrl';
import { DesignationBadge } from '../assessment/DesignationBadge';
import { Eyebrow } from '../Eyebrow';
import { PositionMap } from '../map/PositionMap';
import { Panel } from '../Panel';
import { PhotoGrid } from '../photos/PhotoGrid';
import { TextLink } from '../TextLink';
import { getPairKey, PAIR_LABELS } from './describePair';
import { FieldDifferences } from './FieldDifferences';
import { PairDecision } from './PairDecision';

interface PairComparisonProps {
  pair: DuplicatePair;
  onResolved?: () => void;
}

function RecordCard({ assessment, label }: { assessment: Assessment; label: string }): ReactNode {
  const getPageUrl = usePageUrl();
  const { id, assessorName, submittedAt, receivedAt, designation, status, isCounted } = assessment;
  return (
    <Panel>
      <Eyebrow>Record {label}</Eyebrow>
      <TextLink to={getPageUrl(`/assessments/${id}`)} fz="xl" fw={700}>
        {formatAddress(assessment)}
      </TextLink>
      <Text size="sm" c="dimmed">
        {assessorName} · {formatDateTime(submittedAt ?? receivedAt)}
      </Text>
      <Group gap="xxs" mt="xs" mb="sm">
        <DesignationBadge designation={designation} />
        <Badge color={STATUS_TONES[status]}>{STATUS_LABELS[status]}</Badge>
        <Badge color={isCounted ? 'accent' : 'mutedText'}>
          {isCounted ? 'Counted' : 'Not counted'}
        </Badge>
      </Group>
      <PhotoGrid assessment={assessment} />
    </Panel>
  );
}

export function PairComparison({ pair, onResolved }: PairComparisonProps): ReactNode {
  return (
    <Stack key={getPairKey(pair)}>
      <PairDecision key={pair.resolution} pair={pair} onResolved={onResolved} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <RecordCard assessment={pair.earlier} label={PAIR_LABELS[0]} />
        <RecordCard assessment={pair.later} label={PAIR_LABELS[1]} />
      </SimpleGrid>
      <FieldDifferences pair={pair} />
      <PositionMap assessments={[pair.earlier, pair.later]} labels={PAIR_LABELS} />
    </Stack>
  );
}
