import {
  formatCount,
  listInvitationRows,
  summarizeInvitationRows,
  type InvitationBatch,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText, Badge, Button, Card, CardList, ListRow } from '../../components/ui';
import { useNowMs } from '../../hooks/useNowMs';
import { useAppTheme } from '../../theme';
import { AdminScreenFrame } from './AdminScreenFrame';
import { useMembers } from './useMembers';

interface InvitationResultsProps {
  batch: InvitationBatch;
  onCorrect: () => void;
}

/** Follows each mail until the mail server has accepted or refused it. */
export function InvitationResults({ batch, onCorrect }: InvitationResultsProps): ReactNode {
  const navigation = useNavigation();
  const { tones } = useAppTheme();
  const rows = listInvitationRows(batch, useMembers().data ?? [], useNowMs());
  const invalidCount = batch.invalidEntries.length;
  return (
    <AdminScreenFrame
      title="Invitations"
      layout="list"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <CardList
        header={
          <>
            <AppText variant="largeStrong">{summarizeInvitationRows(rows)}</AppText>
            {invalidCount > 0 && (
              <Button
                label={`Correct ${formatCount(invalidCount, 'entry', 'entries')}`}
                icon="create-outline"
                variant="secondary"
                isCompact
                onPress={onCorrect}
              />
            )}
          </>
        }
        data={rows}
        keyExtractor={row => row.entry}
        renderItem={({ item: { entry, label, tone, detail } }) => (
          <Card stripeColor={tones[tone].solid}>
            <ListRow title={entry} description={detail}>
              <Badge label={label} tone={tone} />
            </ListRow>
          </Card>
        )}
      />
    </AdminScreenFrame>
  );
}
