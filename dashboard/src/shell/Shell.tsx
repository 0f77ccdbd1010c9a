import { AppShell, Box, Burger, Drawer, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { ConnectionContext, useLiveUpdates } from '../api/useLiveUpdates';
import logoUrl from '../assets/logo.svg';
import { DefaultIncidentContext, useDefaultIncidentId } from '../incident/IncidentContext';
import { ConnectionBadge } from './ConnectionBadge';
import classes from './Shell.module.css';
import { Sidebar } from './Sidebar';

function Brand(): ReactNode {
  return (
    <Group component="span" gap="sm" wrap="nowrap">
      <img src={logoUrl} alt="" width={32} height={32} />
      <Text span className={classes.brandName} fz="h2" fw={700}>
        Aftermark
      </Text>
    </Group>
  );
}

function ShellProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <ConnectionContext value={useLiveUpdates()}>
      <DefaultIncidentContext value={useDefaultIncidentId()}>{children}</DefaultIncidentContext>
    </ConnectionContext>
  );
}

export function Shell(): ReactNode {
  const [isDrawerOpen, drawer] = useDisclosure();

  return (
    <ShellProviders>
      <AppShell
        header={{ height: { base: 56, sm: 0 } }}
        navbar={{ width: { base: 196, md: 220 }, breakpoint: 'sm' }}
        padding={{ base: 'md', md: 'lg' }}
        transitionDuration={0}
      >
        <AppShell.Header hiddenFrom="sm" className="screen-only">
          <Group h="100%" pl="md" pr="xxs" gap="xxs" wrap="nowrap">
            <Brand />
            <ConnectionBadge ml="auto" />
            <Burger
              size="sm"
              className={classes.burger}
              aria-label="Open menu"
              onClick={drawer.open}
            />
          </Group>
        </AppShell.Header>
        <Drawer
          opened={isDrawerOpen}
          onClose={drawer.close}
          position="right"
          size={280}
          title={<Brand />}
          closeButtonProps={{ 'aria-label': 'Close menu', size: 'xl' }}
        >
          <Sidebar onNavigate={drawer.close} />
        </Drawer>

        <AppShell.Navbar
          visibleFrom="sm"
          aria-label="Main"
          className={`${classes.navbar} screen-only`}
        >
          <a href="#content" className={classes.skipLink}>
            Skip to content
          </a>
          <Box p="xs" mb="sm">
            <Brand />
          </Box>
          <Sidebar />
        </AppShell.Navbar>

        <AppShell.Main id="content">
          <Box maw={1680} mx="auto">
            <Outlet />
          </Box>
        </AppShell.Main>
      </AppShell>
      <ScrollRestoration />
    </ShellProviders>
  );
}
