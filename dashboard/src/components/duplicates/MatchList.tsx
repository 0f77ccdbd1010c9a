import { formatAddress, getOtherAssessment } from '@aftermark/domain';
import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { usePageUrl } from '../../hooks/usePageUrl';
import { Panel } from '../Panel';
import { QueryState } from '../QueryState';
import { TextLink } from '../TextLink';
import { describeMatch, getPairKey } from './describePair';
import { PairBadge } from './PairBadge';
import { PairDialog } from './PairDialog';

/** The records that match `assessmentId`, neighbors included. Renders nothing when there are none. */
export function MatchList({ assessmentId }: { assessmentId: string }): ReactNode {
  const getPageUrl = usePageUrl();
  const matchesQuery = useApiQuery('listAssessmentMatches', { params: { id: assessmentId } });
  const [openPairKey, setOpenPairKey] = useState<string>();
  const openPair = matchesQuery.data?.pairs.find(pair => getPairKey(pair) === openPairKey);
  if (matchesQuery.isPending || matchesQuery.data?.pairs.length === 0) return null;

  return (
    <Panel title="Matching records">
      <Stack gap="sm" mah={320} m={-4} p="xxs" style={{ overflowY: 'auto' }}>
        <QueryState query={matchesQuery}>
          {({ pairs }) =>
            pairs.map(pair => {
              const other = getOtherAssessment(pair, assessmentId);
              return (
                <Group key={other.id} gap="xs" wrap="nowrap">
                  <Box flex={1} miw={0}>
                    <Group gap="xs">
                      <TextLink to={getPageUrl(`/assessments/${other.id}`)} fw={600}>
                        {formatAddress(other)}
                      </TextLink>
                      <PairBadge pair={pair} />
                    </Group>
                    <Text size="sm" c="dimmed">
                      {describeMatch(pair)}
                    </Text>
                  </Box>
                  <Button variant="default" onClick={() => setOpenPairKey(getPairKey(pair))}>
                    Compare
                  </Button>
                </Group>
              );
            })
          }
        </QueryState>
      </Stack>
      {openPair && (
        <PairDialog
          title="Compare records"
          pair={openPair}
          onClose={() => setOpenPairKey(undefined)}
        />
      )}
    </Panel>
  );
}
