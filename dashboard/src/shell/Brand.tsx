import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import logoUrl from '../assets/logo.svg';

export function Brand(): ReactNode {
  return (
    <Group component="span" gap="sm" wrap="nowrap">
      <img src={logoUrl} alt="" width={32} height={32} />
      <Text span fz="h2" fw={700}>
        Aftermark
      </Text>
    </Group>
  );
}
