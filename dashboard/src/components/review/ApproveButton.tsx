import {
  describeLastEvent,
  formatAddress,
  type Assessment,
  type DuplicatePair,
} from '@aftermark/domain';
import { Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { showError, showSuccess } from '../../api/feedback';
import { ConfirmDialog } from '../ConfirmDialog';
import { PairDialog } from '../duplicates/PairDialog';
import { HotkeyButton } from '../HotkeyButton';
import { ignoreRepeatClicks } from '../ignoreRepeatClicks';
import { approveUnlessDuplicate } from './approveUnlessDuplicate';

interface ApproveButtonProps {
  assessment: Assessment;
  /** Set when a live update has replaced the version that the reviewer opened. */
  isRevised: boolean;
  hotkey?: string;
  onApproved?: () => void;
}

/** Asks for a decision on each unresolved likely match, then approves. */
export function ApproveButton({
  assessment,
  isRevised,
  hotkey,
  onApproved,
}: ApproveButtonProps): ReactNode {
  const client = useApiClient();
  const [isConfirming, confirmationDialog] = useDisclosure();
  const [blockingPair, setBlockingPair] = useState<DuplicatePair | null>(null);
  const { mutate, isPending, isSuccess, data } = useMutation({
    mutationFn: () => approveUnlessDuplicate(client, assessment),
    onSettled: pair => setBlockingPair(pair ?? null),
    onSuccess: pair => {
      if (pair) return;
      showSuccess(`Approved ${formatAddress(assessment)}.`);
      onApproved?.();
    },
    onError: showError,
  });

  return (
    <>
      <HotkeyButton
        hotkey={hotkey}
        leftSection={<IoCheckmark />}
        loading={isPending || (isSuccess && data === null)}
        onClick={ignoreRepeatClicks(isRevised ? confirmationDialog.open : mutate)}
      >
        Approve
      </HotkeyButton>
      {isConfirming && (
        <ConfirmDialog
          title="This assessment changed while it was open"
          submitLabel="Approve new version"
          onSubmit={async () => mutate()}
          onClose={confirmationDialog.close}
        >
          <Text>{describeLastEvent(assessment)} The page now shows the new version.</Text>
        </ConfirmDialog>
      )}
      {blockingPair && (
        <PairDialog
          title="Decide on this match before you approve"
          pair={blockingPair}
          onResolved={() => mutate()}
          onClose={() => setBlockingPair(null)}
        />
      )}
    </>
  );
}
