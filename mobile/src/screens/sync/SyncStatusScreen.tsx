import { formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { PhotoUploadList } from '../../components/photos/PhotoUploadList';
import { QueryFallback } from '../../components/QueryFallback';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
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
import { useManualSync } from '../../hooks/useManualSync';
import { usePullToSync } from '../../hooks/usePullToSync';
import { useSyncStatus } from '../../store/hooks';
import { usePhotoBacklogQuery } from '../../store/photoEndpoints';
import { useUnsentCountsQuery, useUnsentItemsQuery } from '../../store/syncEndpoints';
import { SPACING } from '../../theme';
import { getBlockingFailure, SYNC_FAILURE_MESSAGES } from '../../utils/syncSummary';
import { UnsentItemCard } from './UnsentItemCard';

export function SyncStatusScreen(): ReactNode {
  const blockingFailure = getBlockingFailure(useSyncStatus());
  const query = useUnsentItemsQuery();
  const draftCount = useUnsentCountsQuery().data?.draftCount ?? 0;
  const { data: photoBacklog } = usePhotoBacklogQuery();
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
            {blockingFailure && blockingFailure !== 'license_expired' && (
              <Notice
                tone={blockingFailure === 'offline' ? 'neutral' : 'error'}
                title="Why sync is waiting"
                message={SYNC_FAILURE_MESSAGES[blockingFailure]}
              />
            )}
            {Boolean(query.data?.length) && <SectionTitle>Assessments</SectionTitle>}
          </>
        }
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({ item }) => <UnsentItemCard item={item} />}
        ListEmptyComponent={
          <QueryFallback query={query}>
            {photoBacklog?.length === 0 && (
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
            <PhotoUploadList />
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
