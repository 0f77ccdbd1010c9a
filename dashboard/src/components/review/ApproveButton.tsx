import { formatAddress, type Assessment, type DuplicatePair } from '@aftermark/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoCheckmark } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { showError, showSuccess } from '../../api/feedback';
import { PairDialog } from '../duplicates/PairDialog';
import { HotkeyButton } from '../HotkeyButton';
import { approveUnlessDuplicate } from './approveUnlessDuplicate';

interface ApproveButtonProps {
  assessment: Assessment;
  hotkey?: string;
  onApproved?: () => void;
}

/** Asks for a decision on each unresolved likely match, then approves. */
export function ApproveButton({ assessment, hotkey, onApproved }: ApproveButtonProps): ReactNode {
  const client = useApiClient();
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
        onClick={() => mutate()}
      >
        Approve
      </HotkeyButton>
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
