import { buildNameSearchText, filterBySearch } from '@aftermark/domain';
import { useState, useTransition, type ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Button, CardList, EmptyState, Notice, SearchField } from '../../components/ui';
import { useNowMs } from '../../hooks/useNowMs';
import { getErrorMessage } from '../../store/appError';
import type { RootScreenProps } from '../../types/navigation';
import { AdminScreenFrame } from './AdminScreenFrame';
import { MemberCard } from './MemberCard';
import { useMembers } from './useMembers';

export function UsersScreen({ navigation }: RootScreenProps<'Users'>): ReactNode {
  const nowMs = useNowMs();
  const query = useMembers();
  const [search, setSearch] = useState('');
  const [isRefreshing, startRefresh] = useTransition();
  const refreshMembers = (): void => startRefresh(async () => void (await query.refetch()));
  return (
    <AdminScreenFrame
      title="Users"
      layout="list"
      footer={
        <Button
          label="Invite by e-mail"
          icon="person-add"
          onPress={() => navigation.navigate('InvitationForm')}
        />
      }
    >
      <CardList
        refreshing={isRefreshing}
        onRefresh={refreshMembers}
        header={
          query.data && (
            <>
              <SearchField label="Search users" value={search} onChangeText={setSearch} />
              {Boolean(query.error) && (
                <Notice
                  tone="warning"
                  title="This list may be out of date"
                  message={getErrorMessage(query.error)}
                  action={{ label: 'Retry', isLoading: isRefreshing, onPress: refreshMembers }}
                />
              )}
            </>
          )
        }
        data={
          query.data &&
          filterBySearch(query.data, search, ({ displayName, email }) =>
            buildNameSearchText(`${displayName} ${email}`),
          )
        }
        keyExtractor={member => member.id}
        renderItem={({ item }) => (
          <MemberCard
            member={item}
            nowMs={nowMs}
            onPress={() => navigation.navigate('MemberDetail', { userId: item.id })}
          />
        )}
        ListEmptyComponent={
          <QueryFallback query={query}>
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title="No one matches"
              message="Check the spelling, or invite them."
            />
          </QueryFallback>
        }
      />
    </AdminScreenFrame>
  );
}
