import {
  describeConcern,
  describeFollowUpUpdate,
  FOLLOW_UP_STATUS_LABELS,
  FOLLOW_UP_STATUS_TONES,
  NEW_NEED_MESSAGE,
  type FollowUpEntry,
  type FollowUpList,
  type FollowUpUpdate,
} from '@aftermark/domain';
import { Badge, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoFlashOff } from 'react-icons/io5';
import { ContactList } from '../../components/assessment/ContactList';
import { Caption } from '../../components/Caption';

interface EntryProps {
  entry: FollowUpEntry;
}

const NOTE_STYLE = { whiteSpace: 'pre-line', overflowWrap: 'anywhere' } as const;

export function EntryConcern({ list, entry }: EntryProps & { list: FollowUpList }): ReactNode {
  const { title, note } = describeConcern(list, entry);
  return (
    <div>
      <Group gap="xxs">
        <Text fw={600} mr="xxs">
          {title}
        </Text>
        {entry.isUrgent && (
          <Badge color="error" variant={entry.status === 'resolved' ? 'light' : 'filled'}>
            Urgent
          </Badge>
        )}
        {entry.utilities.includes('electric') && (
          <Badge color="mutedText" leftSection={<IoFlashOff />}>
            No power
          </Badge>
        )}
      </Group>
      {note && <Caption style={NOTE_STYLE}>{note}</Caption>}
    </div>
  );
}

export function EntryContacts({ entry: { contacts } }: EntryProps): ReactNode {
  return (
    <div>
      <ContactList contacts={contacts} />
      {!contacts.some(contact => contact.contactPhone) && <Text c="dimmed">No phone number</Text>}
    </div>
  );
}

export function UpdateSummary({ update }: { update: FollowUpUpdate }): ReactNode {
  return (
    <div>
      {update.note && (
        <Text size="sm" style={NOTE_STYLE}>
          {update.note}
        </Text>
      )}
      <Text size="xs" c="dimmed">
        {describeFollowUpUpdate(update)}
      </Text>
    </div>
  );
}

export function EntryStatus({ entry: { status, hasNewNeed, updates } }: EntryProps): ReactNode {
  return (
    <Stack gap="xxs">
      <Group gap="xxs">
        <Badge color={FOLLOW_UP_STATUS_TONES[status]} mr="xxs">
          {FOLLOW_UP_STATUS_LABELS[status]}
        </Badge>
        {hasNewNeed && (
          <Text size="sm" fw={600}>
            {NEW_NEED_MESSAGE}
          </Text>
        )}
      </Group>
      {updates[0] && <UpdateSummary update={updates[0]} />}
    </Stack>
  );
}
