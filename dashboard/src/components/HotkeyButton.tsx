import { Button, type ButtonProps } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import type { ReactNode } from 'react';
import classes from './HotkeyButton.module.css';

interface HotkeyButtonProps extends ButtonProps {
  hotkey?: string;
  onClick: (event: Pick<UIEvent, 'detail'>) => void;
}

/**
 * A button with an optional single-key shortcut. The key is inactive in a form field and while a
 * dialog or menu is open, and a held key fires once.
 */
export function HotkeyButton({ hotkey, onClick, ...buttonProps }: HotkeyButtonProps): ReactNode {
  function handleHotkey(event: KeyboardEvent): void {
    const isOverlayOpen = document.querySelector('[role=dialog], [role=menu]') !== null;
    if (!event.repeat && !isOverlayOpen && !buttonProps.disabled && !buttonProps.loading)
      onClick(event);
  }
  useHotkeys(hotkey ? [[hotkey, handleHotkey]] : []);

  return (
    <Button
      aria-keyshortcuts={hotkey}
      classNames={{ section: classes.section }}
      rightSection={hotkey && <kbd aria-hidden>{hotkey}</kbd>}
      onClick={onClick}
      {...buttonProps}
    />
  );
}
