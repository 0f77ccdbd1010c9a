import { canReviewAssessment, type Assessment } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoArrowUndoOutline, IoLockOpenOutline } from 'react-icons/io5';
import { useSession } from '../../session/SessionContext';
import { HotkeyButton } from '../HotkeyButton';
import { ApproveButton } from './ApproveButton';
import { ExclusionMenu } from './ExclusionMenu';
import { ReturnDialog, type ReturnAction } from './ReturnDialog';

interface ReviewActionsProps {
  assessment: Assessment;
  hotkeys?: { approve: string; return: string };
  onReviewed?: () => void;
}

/** The actions that the user's role and the record's status allow. */
export function ReviewActions({ assessment, hotkeys, onReviewed }: ReviewActionsProps): ReactNode {
  const { user } = useSession();
  const [openedVersion] = useState(assessment.version);
  const [dialogAction, setDialogAction] = useState<ReturnAction | null>(null);
  return (
    <>
      {assessment.status !== 'draft' && <ExclusionMenu assessment={assessment} />}
      {canReviewAssessment(assessment, user, 'reopen') && (
        <Button
          variant="default"
          leftSection={<IoLockOpenOutline />}
          onClick={() => setDialogAction('reopen')}
        >
          Reopen
        </Button>
      )}
      {canReviewAssessment(assessment, user, 'return') && (
        <HotkeyButton
          hotkey={hotkeys?.return}
          variant="default"
          leftSection={<IoArrowUndoOutline />}
          onClick={() => setDialogAction('return')}
        >
          Return
        </HotkeyButton>
      )}
      {canReviewAssessment(assessment, user, 'approve') && (
        <ApproveButton
          key={assessment.version}
          assessment={assessment}
          isRevised={assessment.version !== openedVersion}
          hotkey={hotkeys?.approve}
          onApproved={onReviewed}
        />
      )}
      {dialogAction && (
        <ReturnDialog
          assessment={assessment}
          action={dialogAction}
          onReturned={onReviewed}
          onClose={() => setDialogAction(null)}
        />
      )}
    </>
  );
}
