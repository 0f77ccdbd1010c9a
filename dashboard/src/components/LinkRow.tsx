import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';
import { getCssColor, type Tone } from '../theme/mantineTheme';
import { CaptionedText } from './Caption';
import classes from './LinkRow.module.css';

interface LinkRowProps {
  icon: IconType;
  tone: Tone;
  title: string;
  description: string;
  to: string;
}

export function LinkRow({ icon: Icon, tone, title, description, to }: LinkRowProps): ReactNode {
  return (
    <Link to={to} className={classes.row}>
      <Icon size={24} color={getCssColor(tone)} />
      <Box flex={1}>
        <CaptionedText caption={description}>{title}</CaptionedText>
      </Box>
      <IoChevronForward size={18} color={getCssColor('mutedText')} />
    </Link>
  );
}
