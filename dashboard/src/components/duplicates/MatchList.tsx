import {
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_REASON_LABELS,
  DUPLICATE_RESOLUTION_LABELS,
  formatAddress,
  formatDistance,
  isGroupMatch,
  type PropertyGroup,
  type RelatedVisit,
} from '@aftermark/domain';
import { Badge, Box, Button, Group, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { usePageUrl } from '../../hooks/usePageUrl';
import { Caption } from '../Caption';
import { Panel } from '../Panel';
import { TextLink } from '../TextLink';
import { GroupDialog } from './GroupDialog';

function MatchRow({ match, onCompare }: { match: RelatedVisit; onCompare: () => void }): ReactNode {
  const { assessment, reason, distanceM, isSeparated } = match;
  const getPageUrl = usePageUrl();
  return (
    <Group gap="xs" wrap="nowrap">
      <Box flex={1} miw={0}>
        <Group gap="xs" style={{ rowGap: 0 }}>
          <TextLink to={getPageUrl(`/properties/${assessment.id}`)} fw={600}>
            {formatAddress(assessment)}
          </TextLink>
          {isGroupMatch(match) && (
            <Badge color={isSeparated ? 'success' : 'neutral'}>
              {isSeparated ? DUPLICATE_RESOLUTION_LABELS.separate : DUPLICATE_LEVEL_LABELS.possible}
            </Badge>
          )}
        </Group>
        <Caption>
          {DUPLICATE_REASON_LABELS[reason]}
          {distanceM !== null && ` · ${formatDistance(distanceM)} apart`}
        </Caption>
      </Box>
      <Button variant="default" onClick={onCompare}>
        Compare
      </Button>
    </Group>
  );
}

/** The matching visits that belong to other properties, neighbors included. */
export function MatchList({ group }: { group: PropertyGroup }): ReactNode {
  const [comparedId, setComparedId] = useState<string | null>(null);
  const closeDialog = (): void => setComparedId(null);
  return (
    <>
      {group.relatedVisits.length > 0 && (
        <Panel title="Matching properties">
          <Stack gap="sm" mah={320} m={-4} p="xxs" style={{ overflowY: 'auto' }}>
            {group.relatedVisits.map(match => (
              <MatchRow
                key={match.assessment.id}
                match={match}
                onCompare={() => setComparedId(match.assessment.id)}
              />
            ))}
          </Stack>
        </Panel>
      )}
      {comparedId && (
        <GroupDialog
          title="Compare visits"
          visitId={group.id}
          isIncluded={match => match.assessment.id === comparedId}
          onDecided={closeDialog}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
