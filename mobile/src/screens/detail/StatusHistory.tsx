import {
  formatDateTime,
  formatTime,
  listHistoryEntries,
  STATUS_TONES,
  type HistoryEntry,
} from '@aftermark/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Caption,
  Card,
  Column,
  IconCircle,
  Row,
  type IconName,
} from '../../components/ui';
import { useNowMs } from '../../hooks/useNowMs';
import type { LocalAssessment } from '../../types/assessments';

const ENTRY_TONES = { ...STATUS_TONES, excluded: 'neutral', included: 'accent' } as const;

const ENTRY_ICONS: Record<HistoryEntry['kind'], IconName> = {
  draft: 'create',
  submitted: 'paper-plane',
  returned: 'arrow-undo',
  approved: 'checkmark',
  excluded: 'remove',
  included: 'add',
};

/** Status changes and exclusions, newest first. */
export function StatusHistory({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const nowMs = useNowMs();
  const events = listHistoryEntries(assessment).reverse();
  if (events.length === 0) return null;
  return (
    <Card title="Status history">
      <Column gap="sm" role="list" aria-label="Status history">
        {events.map(event => (
          <Row key={event.id} gap="md" role="listitem" style={styles.event}>
            <IconCircle icon={ENTRY_ICONS[event.kind]} tone={ENTRY_TONES[event.kind]} />
            <Column isFlexible>
              <Row isWrapping style={styles.titleRow}>
                <AppText variant="bodyStrong">{event.label}</AppText>
                <Caption>
                  {isSameDay(event.at, nowMs) ? formatTime(event.at) : formatDateTime(event.at)}
                </Caption>
              </Row>
              <Caption>
                {event.comment === null ? event.userName : `${event.userName}: ${event.comment}`}
              </Caption>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  event: { alignItems: 'flex-start' },
  titleRow: { justifyContent: 'space-between', rowGap: 0 },
});
