import { Text, type TextProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface EyebrowProps extends TextProps {
  component?: 'div' | 'span' | 'h2' | 'h3';
  children: ReactNode;
}

/** The small uppercase label above a title or value. */
export function Eyebrow({ component = 'div', ...textProps }: EyebrowProps): ReactNode {
  return (
    <Text
      component={component}
      size="xs"
      fw={700}
      c="dimmed"
      tt="uppercase"
      lts="0.03em"
      {...textProps}
    />
  );
}
