import {
  CONTACT_ROLE_LABELS,
  formatPhoneNumber,
  getMailtoUrl,
  getTelephoneUrl,
  type PropertyContact,
} from '@aftermark/domain';
import { Anchor, Flex, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** Each contact on its own line, so that a name is never read with another's number. */
export function ContactList({
  contacts,
}: {
  contacts: Omit<PropertyContact, 'visitId'>[];
}): ReactNode {
  return (
    <Stack gap="xxs">
      {contacts.map(
        (
          { contactName, contactRole, contactPhone, contactPhoneExtension, contactEmail },
          index,
        ) => (
          <Flex key={index} wrap="wrap" align="baseline" columnGap="xs">
            <Text span inherit c={contactName ? undefined : 'dimmed'}>
              {contactName ?? 'No name'}
              {contactRole &&
                contactRole !== 'other' &&
                `, ${CONTACT_ROLE_LABELS[contactRole].toLowerCase()}`}
            </Text>{' '}
            {contactPhone && (
              <Anchor inherit href={getTelephoneUrl(contactPhone, contactPhoneExtension)}>
                {formatPhoneNumber(contactPhone, contactPhoneExtension)}
              </Anchor>
            )}{' '}
            {contactEmail && (
              <Anchor size="sm" href={getMailtoUrl(contactEmail)} miw={0}>
                {contactEmail}
              </Anchor>
            )}
          </Flex>
        ),
      )}
    </Stack>
  );
}
