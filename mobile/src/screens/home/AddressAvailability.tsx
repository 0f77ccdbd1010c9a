import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../components/ui';
import { useAddressAvailabilityQuery } from '../../store/addressEndpoints';
import { useSyncStatus } from '../../store/hooks';
import { SPACING } from '../../theme';

export function AddressAvailability(): ReactNode {
  const { data: availability } = useAddressAvailabilityQuery();
  const { isOnline, isSyncing } = useSyncStatus();
  if (!availability) return null;
  const { state, downloadedCount, totalCount } = availability;
  const isReady = state === 'ready';
  const labels: Record<typeof state, string> = {
    unknown: isOnline && isSyncing ? 'Checking for addresses…' : 'Addresses not downloaded',
    none: 'No county address list',
    downloading: `Addresses ${Math.floor((100 * downloadedCount) / Math.max(totalCount, 1))}% downloaded`,
    ready: 'Addresses ready offline',
  };
  return (
    <Row gap="xs" style={styles.row}>
      <Icon
        name={isReady ? 'checkmark-circle' : 'information-circle-outline'}
        size="sm"
        color={isReady ? 'success' : 'mutedText'}
      />
      <AppText variant="caption" color="mutedText">
        {labels[state]}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.sm },
});
