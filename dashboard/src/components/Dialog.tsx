import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';

/** A modal that is open while it is mounted, so that its state resets each time it opens. */
export function Dialog(props: Omit<ModalProps, 'opened'>): ReactNode {
  const [trigger] = useState(document.activeElement);

  // Mantine restores the focus only when `opened` becomes false, not on unmount.
  useEffect(
    () => () => {
      if (trigger instanceof HTMLElement) trigger.focus({ preventScroll: true });
    },
    [trigger],
  );

  return <Modal opened size={500} {...props} />;
}
