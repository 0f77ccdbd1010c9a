import { ROLE_LABELS } from '@aftermark/domain';
import { Code, NavLink, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { TEST_LOGINS, TEST_PASSWORD } from '../demo/testLogins';

/** Fills the hosted sign-in form in `parent` and in its nested frames. */
function fillSignInForms(parent: Document, email: string): void {
  parent
    .querySelectorAll<HTMLInputElement>('input[name=email]')
    .forEach(input => (input.value = email));
  parent
    .querySelectorAll<HTMLInputElement>('input[name=password]')
    .forEach(input => (input.value = TEST_PASSWORD));
  parent
    .querySelectorAll('iframe')
    .forEach(frame => frame.contentDocument && fillSignInForms(frame.contentDocument, email));
}

export function TestLoginList(): ReactElement {
  return (
    <section>
      <Title order={2} size="h6">
        Test logins
      </Title>
      <Text size="xs" c="dimmed" mb={4}>
        Tap Sign in on a phone, then click a login to fill the form. Every password is{' '}
        <Code>{TEST_PASSWORD}</Code>
      </Text>
      {TEST_LOGINS.map(({ email, displayName, role }) => (
        <NavLink
          key={email}
          component="button"
          py={2}
          px={6}
          label={email}
          description={`${displayName} · ${ROLE_LABELS[role]}`}
          onClick={() => fillSignInForms(document, email)}
        />
      ))}
    </section>
  );
}
