import {
  formatDateTime,
  formatTime,
  getStatusEventLabel,
  STATUS_TONES,
  type AssessmentStatus,
  type StatusEvent,
} from '@aftermark/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, IconCircle, Row, type IconName } from '../../components/ui';
import { useNowMs } from '../../hooks/useNowMs';

const STATUS_ICONS: Record<AssessmentStatus, IconName> = {
  draft: 'create',
  submitted: 'paper-plane',
  returned: 'arrow-undo',
  approved: 'checkmark',
};

/** `events` are oldest first, and are shown newest first. */
export function StatusHistory({ events }: { events: readonly StatusEvent[] }): ReactNode {
  const nowMs = useNowMs();
  if (events.length === 0) return null;
  return (
    <Card title="Status history">
      <Column gap="sm" role="list" aria-label="Status history">
        {[...events].reverse().map(event => (
          <Row key={event.id} gap="md" role="listitem" style={styles.event}>
            <IconCircle icon={STATUS_ICONS[event.toStatus]} tone={STATUS_TONES[event.toStatus]} />
            <Column isFlexible>
              <Row isWrapping style={styles.titleRow}>
                <AppText variant="bodyStrong">{getStatusEventLabel(event)}</AppText>
                <AppText variant="caption" color="mutedText">
                  {isSameDay(event.at, nowMs) ? formatTime(event.at) : formatDateTime(event.at)}
                </AppText>
              </Row>
              <AppText variant="caption" color="mutedText">
                {event.comment === null ? event.userName : `${event.userName}: ${event.comment}`}
              </AppText>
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
