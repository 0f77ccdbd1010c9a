import { formatDateTime, type Restore } from '@aftermark/domain';
import { Button, Group, List, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { ConfirmDialog } from '../components/FormDialog';
import { Dialog, DialogActions } from '../components/Dialog';
import { Notice } from '../components/Notice';
import { useSession } from '../session/SessionContext';
import { LostDeletionNotice } from './LostDeletionNotice';

const DETAILS_BY_STEP = {
  Team: 'Repeat deactivations and role changes first: those members have their old access again. Invite missing members at the same e-mail address. Old passwords work again.',
  Setup: 'Enter missing incidents and municipalities, and repeat address and map imports.',
  Review: 'Repeat approvals, returns, exclusions and duplicate decisions. They change the totals.',
  Desk: 'Repeat paper sheets, calls, corrections, spreadsheet imports and memory cards.',
  'Coverage and follow-up': 'Repeat changes to areas, visit requests and follow-up notes.',
  Reports: 'Keep your copies of missing reports. The next one asks for the last number sent.',
};

function describePeriods(restores: Restore[]): string {
  return restores
    .map(({ completeUntil, detectedAt }) => {
      return `between ${formatDateTime(completeUntil)} and ${formatDateTime(detectedAt)}`;
    })
    .join(', or ');
}

function RedoDialog({
  restores,
  onClose,
}: {
  restores: Restore[];
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog title="What to redo" onClose={onClose}>
      <Stack>
        <Text>
          Phones send their own work again when they sync. Check what else was done{' '}
          {describePeriods(restores)}, and redo what is missing. After a planned move, that may be
          nothing.
        </Text>
        <List type="ordered" spacing="xs">
          {Object.entries(DETAILS_BY_STEP).map(([step, details]) => (
            <List.Item key={step}>
              <strong>{step}.</strong> {details}
            </List.Item>
          ))}
        </List>
        <DialogActions>
          <Button variant="default" onClick={onClose}>
            Done
          </Button>
        </DialogActions>
      </Stack>
    </Dialog>
  );
}

/** Its wording also holds after a failover or a move, which the server cannot tell from a restore. */
export function RestoreNotice(): ReactNode {
  const { user } = useSession();
  const { restores = [], lostDeletions = [] } = useApiQuery('listRestoreNotices', {}).data ?? {};
  const { mutateAsync } = useApiMutation('dismissRestoreNotice', {
    hasInlineError: true,
    isIdempotent: true,
  });
  const [isListOpen, setIsListOpen] = useState(false);
  // Fixed when the dialog opens, so that a restore detected after that keeps its notice.
  const [dismissedId, setDismissedId] = useState<string>();
  if (restores.length === 0) return null;

  const actions = (
    <Group gap="xs" className="screen-only">
      <Button variant="default" onClick={() => setIsListOpen(true)}>
        What to redo
      </Button>
      {user.role === 'admin' && (
        <Button variant="default" onClick={() => setDismissedId(restores.at(-1)!.id)}>
          Dismiss
        </Button>
      )}
    </Group>
  );
  return (
    <>
      <Notice
        tone="warning"
        icon={IoTimeOutline}
        title="The database was restored or moved."
        action={actions}
      >
        Work saved {describePeriods(restores)} may be missing, which can change the totals. Redo any
        missing deactivations, reviews, exclusions, duplicate decisions and desk entries.
      </Notice>
      {lostDeletions.length > 0 && <LostDeletionNotice records={lostDeletions} />}
      {isListOpen && <RedoDialog restores={restores} onClose={() => setIsListOpen(false)} />}
      {dismissedId && (
        <ConfirmDialog
          title="Dismiss this notice?"
          submitLabel="Dismiss for everyone"
          onSubmit={() => mutateAsync({ params: { id: dismissedId } })}
          onClose={() => setDismissedId(undefined)}
        >
          <Text>
            Dismiss it once the missing work is redone. It returns only if a phone finds that a
            deleted assessment came back.
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
