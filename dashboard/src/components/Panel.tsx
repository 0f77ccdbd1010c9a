import { Box, Title } from '@mantine/core';
import { useId, type ReactNode } from 'react';
import classes from './Panel.module.css';

interface PanelProps {
  title?: string;
  actions?: ReactNode;
  /** Removes the body's padding, for a table or list. */
  isFlush?: boolean;
  children: ReactNode;
}

export function Panel({ title, actions, isFlush, children }: PanelProps): ReactNode {
  const titleId = useId();
  return (
    <Box
      component="section"
      className={classes.panel}
      mod={{ flush: isFlush }}
      aria-labelledby={title && titleId}
    >
      {title && (
        <div className={classes.header}>
          <Title order={2} size="h3" id={titleId}>
            {title}
          </Title>
          {actions}
        </div>
      )}
      {children}
    </Box>
  );
}
