import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from './Caption';
import { Eyebrow } from './Eyebrow';
import classes from './StatCard.module.css';
import { TextLink } from './TextLink';

interface StatCardProps {
  label: string;
  value: string;
  unit?: string;
  /** CSS color of the top edge. */
  color: string;
  to: string;
  caption: ReactNode;
}

export function StatCard({ label, value, unit, color, to, caption }: StatCardProps): ReactNode {
  return (
    <div className={classes.card} style={{ borderTopColor: color }}>
      <TextLink to={to} isStretched display="block">
        <Eyebrow>{label}</Eyebrow>
        <Text fz="h1" lh={1.25} fw={700}>
          {value}
          {unit && <Text span fz="md" fw={600}>{` ${unit}`}</Text>}
        </Text>
      </TextLink>
      <Caption>{caption}</Caption>
    </div>
  );
}
