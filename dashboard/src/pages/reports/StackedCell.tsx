import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A table cell's value with a muted line below it. */
export function StackedCell({
  detail,
  children,
}: {
  detail: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <Text fw={600}>{children}</Text>
      <Text size="sm" c="dimmed">
        {detail}
      </Text>
    </>
  );
}
