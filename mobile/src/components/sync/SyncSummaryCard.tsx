import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNowMs } from '../../hooks/useNowMs';
import { useSyncStatus } from '../../store/hooks';
import { useGetUnsentCountsQuery } from '../../store/syncEndpoints';
import { summarizeSync, type SyncSummary } from '../../sync/syncSummary';
import { SPACING, type Tone } from '../../theme';
import { Card, ListRow, type IconName } from '../ui';

const STATE_ICONS: Record<SyncSummary['state'], { icon: IconName; tone: Tone }> = {
  attention: { icon: 'alert-circle-outline', tone: 'error' },
  waiting: { icon: 'cloud-upload-outline', tone: 'warning' },
  paused: { icon: 'cloud-outline', tone: 'neutral' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};

const UNKNOWN_SUMMARY: SyncSummary = { state: 'paused', title: 'Sync status', description: '' };

interface SyncSummaryCardProps {
  isDescriptionHidden?: boolean;
  onPress?: () => void;
}

export function SyncSummaryCard({ isDescriptionHidden, onPress }: SyncSummaryCardProps): ReactNode {
  const status = useSyncStatus();
  const nowMs = useNowMs();
  const { data: counts } = useGetUnsentCountsQuery();
  const { state, title, description } = counts
    ? summarizeSync(status, counts, nowMs)
    : UNKNOWN_SUMMARY;
  const isSending = status.isSyncing && status.isOnline && state === 'waiting';
  const caption = isSending ? 'Sending now…' : description;
  return (
    <Card onPress={onPress} style={styles.card}>
      <ListRow
        {...STATE_ICONS[state]}
        title={title}
        description={isDescriptionHidden ? undefined : caption}
        hasChevron={Boolean(onPress)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.sm } });
