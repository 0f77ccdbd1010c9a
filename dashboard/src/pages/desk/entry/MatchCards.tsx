import {
  DUPLICATE_REASON_LABELS,
  formatAddress,
  formatVisitTime,
  getObserverName,
  joinDetails,
  type Assessment,
  type FormMatch,
} from '@aftermark/domain';
import { Anchor, Badge, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DesignationBadge } from '../../../components/assessment/DesignationBadge';
import { VisitStatusBadges } from '../../../components/assessment/StatusBadges';
import classes from '../../../components/assessment/VisitCard.module.css';
import { Caption } from '../../../components/Caption';
import { usePageUrl } from '../../../hooks/usePageUrl';
import { selectPropertyMatches } from './entryWarning';

const VISIBLE_MATCH_COUNT = 3;

export function MatchCards({ matches }: { matches: FormMatch<Assessment>[] }): ReactNode {
  const getPageUrl = usePageUrl();
  const propertyMatches = selectPropertyMatches(matches);
  return (
    <Stack gap="xs">
      {propertyMatches.slice(0, VISIBLE_MATCH_COUNT).map(({ record, reason }) => (
        <article key={record.id} className={classes.card}>
          <Group justify="space-between" align="flex-start" gap="xs" wrap="nowrap">
            <Text fw={700}>{formatAddress(record)}</Text>
            <DesignationBadge designation={record.designation} />
          </Group>
          <Caption>
            {joinDetails([getObserverName(record), formatVisitTime(record), record.contactName])}
          </Caption>
          <Group gap="xs" mt="xxs">
            <Badge color="mutedText">{DUPLICATE_REASON_LABELS[reason]}</Badge>
            <VisitStatusBadges assessment={record} />
            <Anchor
              component={Link}
              to={getPageUrl(`/properties/${record.id}`)}
              target="_blank"
              size="sm"
              fw={600}
              ml="auto"
            >
              Open
            </Anchor>
          </Group>
        </article>
      ))}
      {propertyMatches.length > VISIBLE_MATCH_COUNT && (
        <Caption>And {propertyMatches.length - VISIBLE_MATCH_COUNT} more.</Caption>
      )}
    </Stack>
  );
}
