import { canReviewAssessment, type Assessment } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoArrowUndoOutline, IoLockOpenOutline } from 'react-icons/io5';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { useSession } from '../../session/SessionContext';
import { HotkeyButton } from '../HotkeyButton';
import { ApproveButton } from './ApproveButton';
import { ExclusionMenu } from './ExclusionMenu';
import { ReturnDialog, type ReturnAction } from './ReturnDialog';

/** The return dialog is open while `action` is set. */
const EMPTY_DRAFT = { action: null as ReturnAction | null, comment: '' };

interface ReviewActionsProps {
  assessment: Assessment;
  hotkeys?: { approve: string; return: string };
  /** Runs after an approval, a return or an exclusion. */
  onReviewed?: () => void;
}

/** The actions that the user's role and the record's status allow. */
export function ReviewActions({ assessment, hotkeys, onReviewed }: ReviewActionsProps): ReactNode {
  const { user } = useSession();
  const [openedVersion] = useState(assessment.version);
  const [draft, { updateDraft, discardDraft }] = useStoredDraft(
    `return:${assessment.id}`,
    () => EMPTY_DRAFT,
  );

  function closeDialog(): void {
    updateDraft(EMPTY_DRAFT);
    discardDraft();
  }

  return (
    <>
      {assessment.status !== 'draft' && (
        <ExclusionMenu assessment={assessment} onExcluded={onReviewed} />
      )}
      {canReviewAssessment(assessment, user, 'reopen') && (
        <Button
          variant="default"
          leftSection={<IoLockOpenOutline />}
          onClick={() => updateDraft({ action: 'reopen' })}
        >
          Reopen
        </Button>
      )}
      {canReviewAssessment(assessment, user, 'return') && (
        <HotkeyButton
          hotkey={hotkeys?.return}
          variant="default"
          leftSection={<IoArrowUndoOutline />}
          onClick={() => updateDraft({ action: 'return' })}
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
      {draft.action && (
        <ReturnDialog
          assessment={assessment}
          action={draft.action}
          initialComment={draft.comment}
          onCommentChange={comment => updateDraft({ comment })}
          onReturned={onReviewed}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
