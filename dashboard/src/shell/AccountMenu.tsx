import { ROLE_LABELS } from '@aftermark/domain';
import { Avatar, Box, Menu, Text, UnstyledButton, useMantineColorScheme } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  IoCheckmark,
  IoContrastOutline,
  IoLogOutOutline,
  IoMoonOutline,
  IoSunnyOutline,
} from 'react-icons/io5';
import { useSession, useSignOut } from '../session/SessionContext';

const COLOR_SCHEME_OPTIONS = [
  { value: 'auto', label: 'Match system', Icon: IoContrastOutline },
  { value: 'light', label: 'Light', Icon: IoSunnyOutline },
  { value: 'dark', label: 'Dark', Icon: IoMoonOutline },
] as const;

export function AccountMenu({ triggerClassName }: { triggerClassName?: string }): ReactNode {
  const { user } = useSession();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const endSession = useSignOut();

  return (
    <Menu position="top-start" width={220}>
      <Menu.Target>
        <UnstyledButton className={triggerClassName}>
          <Avatar name={user.displayName} color="accent" size={32} aria-hidden />
          <Box miw={0}>
            <Text size="sm" fw={600} truncate>
              {user.displayName}
            </Text>
            <Text size="xs" c="dimmed">
              {ROLE_LABELS[user.role]}
            </Text>
          </Box>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        {COLOR_SCHEME_OPTIONS.map(({ value, label, Icon }) => (
          <Menu.Item
            key={value}
            leftSection={<Icon />}
            rightSection={value === colorScheme && <IoCheckmark />}
            aria-current={value === colorScheme}
            onClick={() => setColorScheme(value)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<IoLogOutOutline />} onClick={endSession}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
