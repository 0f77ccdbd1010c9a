import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import classes from './Dialog.module.css';

/** Returns the focus, on unmount, to the element that had it at the mount. */
export function useFocusRestoration(): void {
  const [trigger] = useState(document.activeElement);

  // Mantine restores the focus only when `opened` becomes false, not on unmount.
  useEffect(
    () => () => {
      if (trigger instanceof HTMLElement) trigger.focus({ preventScroll: true });
    },
    [trigger],
  );
}

/** A modal that is open while it is mounted, so that its state resets each time it opens. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactNode {
  useFocusRestoration();
  return <Modal opened size={500} {...props} />;
}

/** The buttons that end a dialog. They stay in view while its content scrolls. */
export function DialogActions({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.actions}>{children}</div>;
}
