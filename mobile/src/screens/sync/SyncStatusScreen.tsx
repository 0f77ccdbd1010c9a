import { formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { PhotoUploadList } from '../../components/photos/PhotoUploadList';
import { QueryFallback } from '../../components/QueryFallback';
import { LostReferenceNotice } from '../../components/sync/LostReferenceNotice';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import { UpdateNotice } from '../../components/sync/UpdateNotice';
import {
  Button,
  CardList,
  Column,
  EmptyState,
  Notice,
  Screen,
  AppBar,
  SectionTitle,
} from '../../components/ui';
import { useManualSync, usePullToSync } from '../../hooks/useManualSync';
import { useSyncStatus } from '../../store/hooks';
import { useGetPhotoBacklogQuery } from '../../store/photoEndpoints';
import {
  useGetUnsentCountsQuery,
  useListAbsentPhotosQuery,
  useListLostReferencesQuery,
  useListUnsentItemsQuery,
} from '../../store/syncEndpoints';
import {
  getBlockingFailure,
  isVersionFailure,
  SYNC_FAILURE_MESSAGES,
} from '../../sync/syncSummary';
import { SPACING } from '../../theme';
import { AbsentPhotoList } from './AbsentPhotoList';
import { OutcomeNotices } from './OutcomeNotices';
import { RecoveredCorrectionNotice } from './RecoveredCorrectionNotice';
import { UnsentItemCard } from './UnsentItemCard';

export function SyncStatusScreen(): ReactNode {
  const blockingFailure = getBlockingFailure(useSyncStatus());
  const hasOwnNotice = blockingFailure === 'license_expired' || isVersionFailure(blockingFailure);
  const query = useListUnsentItemsQuery();
  // The work of a lost incident or municipality has one notice, instead of a card for each item.
  const { data: lostReferences = [] } = useListLostReferencesQuery();
  const lostIds = lostReferences.map(({ id }) => id);
  const items = query.data?.filter(item =>
    lostReferences.every(({ id, fieldName }) => item[fieldName] !== id),
  );
  const { draftCount = 0, unsentOutcomeCount } = useGetUnsentCountsQuery().data ?? {};
  const { data: photoBacklog } = useGetPhotoBacklogQuery();
  const { data: absentPhotoGroups } = useListAbsentPhotosQuery();
  const { isSyncing, startSync } = useManualSync();
  const refreshProps = usePullToSync();
  return (
    <Screen
      layout="list"
      header={<AppBar title="Sync status" />}
      footer={
        <Button
          label={blockingFailure ? 'Retry' : 'Sync now'}
          icon="sync"
          isLoading={isSyncing}
          onPress={startSync}
        />
      }
    >
      <CardList
        {...refreshProps}
        header={
          <>
            <SyncSummaryCard />
            <LicenseNotice />
            <UpdateNotice />
            {blockingFailure && !hasOwnNotice && (
              <Notice
                tone={blockingFailure === 'offline' ? 'neutral' : 'error'}
                title="Why sync is waiting"
                message={SYNC_FAILURE_MESSAGES[blockingFailure]}
              />
            )}
            <LostReferenceNotice />
            <RecoveredCorrectionNotice />
            <OutcomeNotices unsentCount={unsentOutcomeCount ?? 0} omittedIncidentIds={lostIds} />
            {Boolean(items?.length) && <SectionTitle>Assessments</SectionTitle>}
          </>
        }
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <UnsentItemCard item={item} />}
        ListEmptyComponent={
          <QueryFallback query={query}>
            {lostIds.length === 0 &&
              photoBacklog?.length === 0 &&
              absentPhotoGroups?.length === 0 &&
              unsentOutcomeCount === 0 && (
                <EmptyState
                  icon="checkmark-done"
                  tone="success"
                  title="Nothing is waiting"
                  message="The server has every assessment and photo that you submitted."
                />
              )}
          </QueryFallback>
        }
        ListFooterComponent={
          <Column gap="md" style={styles.footer}>
            <PhotoUploadList omittedIncidentIds={lostIds} />
            <AbsentPhotoList groups={absentPhotoGroups ?? []} />
            {draftCount > 0 && (
              <Notice
                icon="phone-portrait-outline"
                message={`${formatCount(draftCount, 'draft stays', 'drafts stay')} on this phone until submitted.`}
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.md } });
