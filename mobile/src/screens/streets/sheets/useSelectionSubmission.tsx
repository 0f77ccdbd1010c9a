import {
  createFormState,
  formatAddress,
  formatCount,
  reduceForm,
  toDraftContent,
  type AddressPoint,
  type AssessmentFields,
  type FormChanges,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet, Button, Notice, useToast } from '../../../components/ui';
import { getErrorMessage } from '../../../store/appError';
import { useSubmitSelectionMutation } from '../../../store/streetEndpoints';
import type { EditInput } from '../../../usecases/editAssessment';
import type { SelectionWarning } from '../../../usecases/submitSelection';

const NAMED_ADDRESS_LIMIT = 5;

interface SubmissionOptions {
  recordCount: number;
  createRecords(): EditInput[];
  onSubmitted(submittedIds: string[]): void;
  /** Called after a failure, and when a warning interrupts the submission. */
  onInterrupted?(): void;
}

export interface SelectionSubmission {
  /** The submit button, below its error. `validate` returns whether to proceed. */
  renderButton(validate: () => boolean): ReactNode;
  /** While it is set, the caller's own sheet must be closed. */
  warningSheet: ReactNode;
}

/** The fields that the form would have at `point` after `changes`. */
export function createPointFields(
  incidentId: string,
  point: AddressPoint,
  changes: FormChanges,
): AssessmentFields {
  const state = reduceForm(createFormState(incidentId, undefined), {
    type: 'chooseAddress',
    point,
  });
  return toDraftContent(reduceForm(state, { type: 'enterValues', changes }).values).fields;
}

function listAddresses(addresses: string[]): string {
  const omittedCount = addresses.length - NAMED_ADDRESS_LIMIT;
  const text = addresses.slice(0, NAMED_ADDRESS_LIMIT).join('; ');
  return omittedCount > 0 ? `${text}; and ${omittedCount} more` : text;
}

export function useSelectionSubmission({
  recordCount,
  createRecords,
  onSubmitted,
  onInterrupted,
}: SubmissionOptions): SelectionSubmission {
  const showToast = useToast();
  const [submitSelection, { isLoading, error }] = useSubmitSelectionMutation();
  const [warning, setWarning] = useState<SelectionWarning | null>(null);

  async function submitRecords(): Promise<void> {
    const input = { records: createRecords(), seenMatchIds: warning?.matchIds };
    const { data } = await submitSelection(input);
    setWarning(data?.warning ?? null);
    if (!data || data.warning) return onInterrupted?.();
    showToast(`${formatCount(data.submittedIds.length, 'assessment')} submitted`);
    onSubmitted(data.submittedIds);
  }

  function renderWarning({ skippedAddresses, nearbyMatches }: SelectionWarning): ReactNode {
    const remainingCount = recordCount - skippedAddresses.length;
    const nearbyAddresses = nearbyMatches.map(({ record }) => formatAddress(record));
    return (
      <BottomSheet isOpen title="Check for duplicates" icon="copy" onClose={() => setWarning(null)}>
        {skippedAddresses.length > 0 && (
          <Notice
            tone="warning"
            title="Already assessed, so left out"
            message={listAddresses(skippedAddresses)}
          />
        )}
        {nearbyAddresses.length > 0 && (
          <Notice tone="accent" title="Assessed nearby" message={listAddresses(nearbyAddresses)} />
        )}
        {remainingCount > 0 && (
          <Button
            label={`Submit ${formatCount(remainingCount, 'separate property', 'separate properties')}`}
            isLoading={isLoading}
            onPress={submitRecords}
          />
        )}
        <Button label="Go back" variant="text" onPress={() => setWarning(null)} />
      </BottomSheet>
    );
  }

  return {
    warningSheet: warning && renderWarning(warning),
    renderButton: validate => (
      <>
        {error && <Notice tone="error" title="Not submitted" message={getErrorMessage(error)} />}
        <Button
          label={`Submit ${formatCount(recordCount, 'record')}`}
          isLoading={isLoading}
          onPress={() => validate() && submitRecords()}
        />
      </>
    ),
  };
}
