import { ActionIcon, Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoEllipsisHorizontal } from 'react-icons/io5';

interface ActionMenuProps {
  label: string;
  variant?: 'default' | 'subtle';
  /** Menu.Item elements. */
  children: ReactNode;
}

export function ActionMenu({ label, variant, children }: ActionMenuProps): ReactNode {
  return (
    <Menu position="bottom-end" returnFocus>
      <Menu.Target>
        <ActionIcon variant={variant} color="mutedText" aria-label={label}>
          <IoEllipsisHorizontal />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
