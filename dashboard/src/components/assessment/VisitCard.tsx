import { getObserverName, type NumberedVisit } from '@aftermark/domain';
import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DesignationBadge } from './DesignationBadge';
import classes from './VisitCard.module.css';

interface VisitCardProps {
  visit: NumberedVisit;
  isPrimary: boolean;
  children: ReactNode;
}

export function VisitCard({ visit, isPrimary, children }: VisitCardProps): ReactNode {
  const label = `Visit ${visit.visitNumber}`;
  return (
    <Box
      component="article"
      aria-label={label}
      className={classes.card}
      mod={{ primary: isPrimary }}
    >
      <Group justify="space-between" align="flex-start" gap="xs" wrap="nowrap">
        <Text fw={700}>
          {label} · {getObserverName(visit)}
        </Text>
        <DesignationBadge designation={visit.designation} />
      </Group>
      {children}
    </Box>
  );
}
