import { Alert, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { getCssColor, type Tone } from '../theme/mantineTheme';

interface NoticeProps {
  tone: Tone;
  icon?: IconType;
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tone,
  icon: Icon = IoAlertCircleOutline,
  title,
  action,
  children,
}: NoticeProps): ReactNode {
  return (
    <Alert color={tone} variant="light" role={tone === 'error' ? 'alert' : 'note'} p="sm">
      <Group gap="xs">
        <Group gap="xs" align="flex-start" wrap="nowrap" flex="1 1 14rem">
          <Icon size={20} color={getCssColor(tone)} />
          <Text
            c={getCssColor('text')}
            style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
          >
            {title && <strong>{title} </strong>}
            {children}
          </Text>
        </Group>
        {action}
      </Group>
    </Alert>
  );
}
