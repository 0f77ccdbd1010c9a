import { OVERSIGHT_ROLES } from '@aftermark/domain';
import { Button, Center, Loader, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLogIn, IoRefresh } from 'react-icons/io5';
import { getErrorMessage, hasErrorCode } from '../api/feedback';
import { useApiQuery } from '../api/useApiQuery';
import logoUrl from '../assets/logo.svg';
import { SessionContext, useSignOut } from './SessionContext';

interface GateScreenProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** A full-window message for a visitor who cannot enter the dashboard. */
function GateScreen({ title, description, children }: GateScreenProps): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="lg">
      <Stack w={380} maw="100%" align="center" ta="center" gap="sm">
        <img src={logoUrl} alt="" width={80} height={80} />
        <Title mt="xs">{title}</Title>
        <Text size="xl" c="dimmed" lh="md">
          {description}
        </Text>
        <Stack w="100%" mt="md" gap="xs">
          {children}
        </Stack>
      </Stack>
    </Center>
  );
}

function getSignInUrl(): string {
  const { pathname, search } = window.location;
  return `/auth/dashboard?${new URLSearchParams({ return_to: pathname + search })}`;
}

/** Renders its children only for a reviewer or admin of an organization with an active license. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  const { data: session, error, isFetching, refetch } = useApiQuery('getSession', {});
  const endSession = useSignOut();
  const retryButton = (
    <Button leftSection={<IoRefresh />} loading={isFetching} onClick={() => refetch()}>
      Retry
    </Button>
  );
  const signOutButton = (
    <Button variant="default" onClick={endSession}>
      Sign out
    </Button>
  );

  if (hasErrorCode(error, 'unauthenticated')) {
    return (
      <GateScreen
        title={session ? 'Your session has ended' : 'Aftermark'}
        description={
          session
            ? 'Sign in again to continue where you left off.'
            : 'Sign in to see live damage totals, review assessments and issue your report.'
        }
      >
        <Button component="a" href={getSignInUrl()} leftSection={<IoLogIn />}>
          Sign in
        </Button>
      </GateScreen>
    );
  }
  if (!session) {
    return error ? (
      <GateScreen title="Aftermark didn’t load" description={getErrorMessage(error)}>
        {retryButton}
      </GateScreen>
    ) : (
      <Center mih="100dvh">
        <Loader role="progressbar" aria-label="Loading" />
      </Center>
    );
  }
  if (!OVERSIGHT_ROLES.includes(session.user.role)) {
    return (
      <GateScreen
        title="Use the phone app"
        description={`The dashboard is for reviewers and administrators. You’re signed in as ${session.user.displayName}, an assessor.`}
      >
        {signOutButton}
      </GateScreen>
    );
  }
  if (session.organization.licenseStatus !== 'active') {
    const { name, licenseStatus } = session.organization;
    return (
      <GateScreen
        title="License required"
        description={`The license for ${name} is ${licenseStatus}. Your records are safe. Ask whoever runs your Aftermark server to renew it.`}
      >
        {retryButton}
        {signOutButton}
      </GateScreen>
    );
  }
  return <SessionContext value={session}>{children}</SessionContext>;
}
