import { formatAddress } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Button, MaxFontScaleContext, Notice } from '../../components/ui';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { DuplicateSheet } from './duplicates/DuplicateSheet';
import { useEditorContext } from './FormContext';
import { AddressQuestionSheet } from './location/AddressQuestions';
import type { Submission } from './useSubmission';

interface SubmitButtonProps {
  submission: Submission;
  /** Set where `NearbyRecordsNotice` may be out of view; adds a link that names the record. */
  onShowNearbyRecords?: () => void;
}

export function SubmitButton({ submission, onShowNearbyRecords }: SubmitButtonProps): ReactNode {
  const verb = useEditorContext().storedAssessment?.status === 'returned' ? 'Resubmit' : 'Submit';
  const [nearbyMatch] = submission.nearbyMatches;
  const [noun, linkPrefix] =
    nearbyMatch?.reason === 'other_unit'
      ? ['unit', 'Also here']
      : ['property', 'Check for a duplicate'];
  return (
    <>
      {submission.errorMessage && (
        <Notice tone="error" title="Not submitted" message={submission.errorMessage} />
      )}
      {nearbyMatch && onShowNearbyRecords && (
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <Button
            label={`${linkPrefix}: ${formatAddress(nearbyMatch.record)}`}
            icon="copy-outline"
            variant="text"
            isCompact
            onPress={onShowNearbyRecords}
          />
        </MaxFontScaleContext>
      )}
      <Button
        label={nearbyMatch ? `${verb} as a separate ${noun}` : verb}
        icon="paper-plane"
        isLoading={submission.isSubmitting}
        onPress={submission.checkAndSubmit}
      />
    </>
  );
}

/** The questions that can interrupt a submission. */
export function SubmissionSheets({ submission }: { submission: Submission }): ReactNode {
  const { addressPrompt, duplicatePrompt } = submission;
  if (addressPrompt) return <AddressQuestionSheet {...addressPrompt} />;
  return duplicatePrompt && <DuplicateSheet {...duplicatePrompt} />;
}
