import { Box, type BoxProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './TextLink.module.css';

interface TextLinkProps extends BoxProps {
  to: string;
  /** Extends the click target over the nearest positioned ancestor, such as a row or card. */
  isStretched?: boolean;
  children: ReactNode;
}

/** A link in the color of the surrounding text. */
export function TextLink({ isStretched, ...linkProps }: TextLinkProps): ReactNode {
  return (
    <Box
      component={Link}
      className={classes.link}
      mod={{ stretched: isStretched }}
      {...linkProps}
    />
  );
}
