import { Center, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from '../assets/logo.svg';

interface GateScreenProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** A full-window message for a visitor who cannot enter the dashboard. */
export function GateScreen({ title, description, children }: GateScreenProps): ReactNode {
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
