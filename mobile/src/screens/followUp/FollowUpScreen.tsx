import {
  FOLLOW_UP_LISTS,
  formatDateTime,
  type FollowUpEntry,
  type FollowUpList,
} from '@aftermark/domain';
import { useState, useTransition, type ReactNode } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { QueryFallback } from '../../components/QueryFallback';
import {
  AppBar,
  Caption,
  CardList,
  Chip,
  ChipRow,
  EmptyState,
  Notice,
  Screen,
} from '../../components/ui';
import { useIncident } from '../../hooks/useReferenceData';
import { getErrorMessage } from '../../store/appError';
import { useIsOnline } from '../../store/hooks';
import type { RootScreenProps } from '../../types/navigation';
import { FollowUpEntryCard } from './FollowUpEntryCard';
import { FollowUpSheet } from './FollowUpSheet';
import { useUrgentList } from './useUrgentList';

const TEXTS: Record<FollowUpList, { label: string; scope: string }> = {
  special_needs: {
    label: 'Households',
    scope: 'Oxygen, dialysis or medical equipment, and no power.',
  },
  environmental_issue: { label: 'Hazards', scope: 'Fuel or chemical spills, and asbestos.' },
};

export function FollowUpScreen({ route }: RootScreenProps<'FollowUp'>): ReactNode {
  const { incidentId } = route.params;
  const incident = useIncident(incidentId);
  const isOnline = useIsOnline();
  const [list, setList] = useState(route.params.list);
  const queries = {
    special_needs: useUrgentList(incidentId, 'special_needs'),
    environmental_issue: useUrgentList(incidentId, 'environmental_issue'),
  };
  const query = queries[list];
  const [isRefreshing, startRefresh] = useTransition();
  const refreshList = (): void => startRefresh(async () => void (await query.refetch()));
  const [editedEntry, setEditedEntry] = useState<FollowUpEntry | null>(null);
  // A note survives closing its sheet, for example to call the next contact.
  const [unsavedNotes, setUnsavedNotes] = useState<Record<string, string>>({});
  const noteKey = `${list}:${editedEntry?.id}`;
  const asOfText = query.page && `As of ${formatDateTime(query.page.asOf)}`;

  const header = (
    <>
      <ChipRow label="List" role="radiogroup">
        {FOLLOW_UP_LISTS.map(name => {
          const count = queries[name].page?.countByStatus.unresolved;
          return (
            <Chip
              key={name}
              role="radio"
              label={TEXTS[name].label + (count === undefined ? '' : ` (${count})`)}
              isSelected={name === list}
              onPress={() => setList(name)}
            />
          );
        })}
      </ChipRow>
      {asOfText && (!isOnline || query.error) ? (
        <Notice
          icon="time-outline"
          title={asOfText}
          message={
            isOnline
              ? getErrorMessage(query.error)
              : 'Newer reports and updates appear when you reconnect.'
          }
          action={
            isOnline ? { label: 'Retry', isLoading: isRefreshing, onPress: refreshList } : undefined
          }
        />
      ) : (
        <Caption>
          {TEXTS[list].scope} {asOfText && `${asOfText}.`}
        </Caption>
      )}
    </>
  );

  return (
    <Screen
      layout="list"
      header={<AppBar title="Urgent follow-up" subtitle={incident?.name} />}
      offlineMessage="Offline. You can call, but not update a status."
    >
      <CardList
        refreshing={isRefreshing}
        onRefresh={refreshList}
        header={header}
        data={query.page?.entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item }) => (
          <FollowUpEntryCard list={list} entry={item} onUpdate={() => setEditedEntry(item)} />
        )}
        ListEmptyComponent={
          <QueryFallback query={query}>
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={`No urgent ${TEXTS[list].label.toLowerCase()}`}
              message="The dashboard’s Follow-up page also lists those that are not urgent."
            />
          </QueryFallback>
        }
      />
      {editedEntry && (
        <FollowUpSheet
          list={list}
          openedEntry={editedEntry}
          initialNote={unsavedNotes[noteKey] ?? ''}
          onClose={unsavedNote => {
            setUnsavedNotes({ ...unsavedNotes, [noteKey]: unsavedNote });
            setEditedEntry(null);
          }}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={Object.values(unsavedNotes).some(note => note.trim())}
        message="You typed a note that is not saved yet."
      />
    </Screen>
  );
}
