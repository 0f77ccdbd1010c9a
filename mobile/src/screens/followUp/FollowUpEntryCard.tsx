import {
  describeConcern,
  describeFollowUpUpdate,
  FOLLOW_UP_STATUS_LABELS,
  FOLLOW_UP_STATUS_TONES,
  formatAddress,
  NEW_NEED_MESSAGE,
  type FollowUpEntry,
  type FollowUpList,
  type FollowUpUpdate,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Button, Caption, Card, Column, Divider, Row } from '../../components/ui';
import { useMunicipalityName } from '../../hooks/useReferenceData';
import { useIsOnline } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import { ContactRow } from '../detail/ContactCard';

interface EntryProps {
  list: FollowUpList;
  entry: FollowUpEntry;
}

export function ConcernText({ list, entry }: EntryProps): ReactNode {
  const { title, note } = describeConcern(list, entry);
  return (
    <Column>
      <AppText variant="bodyStrong">
        {entry.utilities.includes('electric') ? `${title} · No power` : title}
      </AppText>
      {note !== null && <AppText>{note}</AppText>}
    </Column>
  );
}

export function UpdateText({ update }: { update: FollowUpUpdate }): ReactNode {
  return (
    <Column>
      {update.note !== null && <AppText>{update.note}</AppText>}
      <Caption>{describeFollowUpUpdate(update)}</Caption>
    </Column>
  );
}

export function FollowUpEntryCard({
  list,
  entry,
  onUpdate,
}: EntryProps & { onUpdate: () => void }): ReactNode {
  const { status, contacts, hasNewNeed, updates } = entry;
  const { tones } = useAppTheme();
  const isOnline = useIsOnline();
  const municipalityName = useMunicipalityName(entry.municipalityId);
  const address = formatAddress(entry);
  return (
    <Card
      role="group"
      aria-label={address}
      stripeColor={tones[status === 'resolved' ? 'success' : 'error'].solid}
    >
      <Row isWrapping>
        <Column style={styles.address}>
          <AppText variant="largeStrong">{address}</AppText>
          <Caption>{municipalityName}</Caption>
        </Column>
        <Badge label={FOLLOW_UP_STATUS_LABELS[status]} tone={FOLLOW_UP_STATUS_TONES[status]} />
      </Row>
      <ConcernText list={list} entry={entry} />
      <Divider />
      {contacts.map((contact, index) => (
        <ContactRow key={index} contact={contact} />
      ))}
      {!contacts.some(contact => contact.contactPhone) && (
        <AppText color="mutedText">No phone number</AppText>
      )}
      {updates[0] && (
        <>
          <Divider />
          {hasNewNeed && <AppText variant="bodyStrong">{NEW_NEED_MESSAGE}</AppText>}
          <UpdateText update={updates[0]} />
        </>
      )}
      <Button
        label="Update status"
        variant="secondary"
        isCompact
        isDisabled={!isOnline}
        onPress={onUpdate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ address: { flexGrow: 1, flexShrink: 1 } });
