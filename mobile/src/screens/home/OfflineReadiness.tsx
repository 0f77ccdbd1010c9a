import type { ReactNode } from 'react';
import { DownloadProgress } from '../../components/sync/DownloadProgress';
import { Caption, Icon, Row } from '../../components/ui';
import { useGetAddressAvailabilityQuery } from '../../store/addressEndpoints';
import { getDownloadPercent } from '../../sync/pullChanges';

interface OfflineReadinessProps {
  incidentId: string;
  /** Renders nothing once the downloads have finished. */
  isCompletionHidden?: boolean;
}

/** How much of what the duplicate check needs is on this phone. */
export function OfflineReadiness({
  incidentId,
  isCompletionHidden,
}: OfflineReadinessProps): ReactNode {
  const { data: addresses } = useGetAddressAvailabilityQuery();
  if (!addresses) return null;
  const hasList = addresses.state !== 'none';
  const percent =
    addresses.state === 'ready'
      ? 100
      : getDownloadPercent(addresses.downloadedCount, addresses.totalCount);
  return (
    <DownloadProgress
      incidentId={incidentId}
      otherDownload={hasList ? { label: 'Addresses', percent } : undefined}
      consequence="Duplicate warnings are incomplete"
    >
      {!isCompletionHidden && (
        <Row gap="xs">
          <Icon
            name={hasList ? 'checkmark-circle' : 'information-circle-outline'}
            size="sm"
            color={hasList ? 'success' : 'mutedText'}
          />
          <Caption>{hasList ? 'Addresses ready offline' : 'No county address list'}</Caption>
        </Row>
      )}
    </DownloadProgress>
  );
}
