import { formatCount } from '@aftermark/domain';
import { Button, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog, DialogActions } from '../../components/Dialog';
import type { Card } from './card/useCard';

/** Asks before matched photos are abandoned, by this button or by leaving the page. */
export function CloseCardButton({ card, onClose }: { card: Card; onClose: () => void }): ReactNode {
  const { ready: readyCount, attached: attachedCount } = card.plan.counts;
  const [isAsking, setIsAsking] = useState(false);
  const blocker = useBlocker(readyCount > 0);
  useBeforeUnload(event => readyCount > 0 && event.preventDefault());

  function keepCard(): void {
    setIsAsking(false);
    blocker.reset?.();
  }

  return (
    <>
      <Button variant="default" onClick={() => (readyCount > 0 ? setIsAsking(true) : onClose())}>
        {readyCount === 0 && attachedCount > 0 ? 'Done' : 'Start over'}
      </Button>
      {(isAsking || blocker.state === 'blocked') && (
        <Dialog title="Discard these matches?" onClose={keepCard}>
          <Stack>
            <Text>
              {formatCount(readyCount, 'matched photo is', 'matched photos are')} not attached yet.
              The files stay on the card.
            </Text>
            <DialogActions>
              <Button variant="default" onClick={keepCard}>
                Keep working
              </Button>
              <Button color="error" onClick={() => (blocker.proceed ?? onClose)()}>
                Discard
              </Button>
            </DialogActions>
          </Stack>
        </Dialog>
      )}
    </>
  );
}
