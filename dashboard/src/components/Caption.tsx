import { Text, type ElementProps, type TextProps } from '@mantine/core';
import type { ReactNode } from 'react';

export function Caption(props: TextProps & ElementProps<'p', keyof TextProps>): ReactNode {
  return <Text size="sm" c="dimmed" {...props} />;
}

/** A bold value with a muted line below it. */
export function CaptionedText(props: { caption: ReactNode; children: ReactNode }): ReactNode {
  return (
    <>
      <Text fw={600}>{props.children}</Text>
      <Caption>{props.caption}</Caption>
    </>
  );
}
