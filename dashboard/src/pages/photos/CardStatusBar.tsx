import { formatCount, formatInteger, joinDetails } from '@aftermark/domain';
import { Box, Button, Group, Progress, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/feedback';
import { Caption } from '../../components/Caption';
import { Notice } from '../../components/Notice';
import { RetryButton } from '../../components/QueryState';
import type { CardActivity } from './card/cardTypes';
import type { CardPlan } from './card/planCard';
import type { Card } from './card/useCard';
import classes from './PhotosPage.module.css';

function describeActivity({ kind, doneCount, totalCount }: CardActivity): string {
  if (kind === 'matching') return 'Matching photos to visits';
  if (totalCount === 0) return 'Looking for photos';
  const [verb, noun] = kind === 'reading' ? ['Reading', 'file'] : ['Uploading', 'photo'];
  return `${verb}: ${formatInteger(doneCount)} of ${formatCount(totalCount, noun)}`;
}

function describePlan({ groups, counts, skippedFiles }: CardPlan): [string, string] {
  const status = counts.ready > 0 ? 'ready' : 'attached';
  const groupCount = groups.filter(group =>
    group.items.some(item => item.status === status),
  ).length;
  const verb = status === 'ready' ? 'matched' : 'attached';
  const details = [
    status === 'ready' &&
      counts.attached > 0 &&
      `${formatInteger(counts.attached)} attached so far`,
    counts.unassigned > 0 && `${formatInteger(counts.unassigned)} not matched to a record`,
    skippedFiles.length > 0 && `${formatCount(skippedFiles.length, 'file')} skipped`,
  ];
  return [
    groupCount === 0
      ? 'No photos to attach'
      : `${formatCount(counts[status], 'photo')} ${verb} to ${formatCount(groupCount, 'property', 'properties')}`,
    joinDetails(details),
  ];
}

/** `children` are further buttons, hidden during an activity. */
export function CardStatusBar({ card, children }: { card: Card; children: ReactNode }): ReactNode {
  const { session, plan } = card;
  const { activity, failure } = card.state;
  const [title, details] = activity ? [describeActivity(activity)] : describePlan(plan);

  return (
    <Stack className={classes.statusBar} gap="xs">
      {failure && (
        <Notice tone="error" title="Interrupted." action={<RetryButton onRetry={failure.retry} />}>
          {getErrorMessage(failure.error)}
        </Notice>
      )}
      <Group gap="sm" mih={44}>
        {activity?.kind === 'uploading' && (
          <Button variant="default" onClick={() => session.stopUpload()}>
            Stop
          </Button>
        )}
        <Box flex="1 1 14rem">
          <Text fw={600} role="status" aria-busy={activity !== null}>
            {title}
          </Text>
          {activity ? (
            <Progress
              mt="xxs"
              aria-label="Progress"
              animated={activity.totalCount === 0}
              value={
                activity.totalCount === 0 ? 100 : (100 * activity.doneCount) / activity.totalCount
              }
            />
          ) : (
            <Caption>{details}</Caption>
          )}
        </Box>
        {!activity && children}
        {!activity && plan.counts.ready > 0 && (
          <Button onClick={() => session.uploadPhotos()}>
            Attach {formatCount(plan.counts.ready, 'photo')}
          </Button>
        )}
      </Group>
    </Stack>
  );
}
