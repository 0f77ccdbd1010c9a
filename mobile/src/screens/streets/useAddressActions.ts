import { COVERAGE_STATUS_LABELS, formatAddressCount, type Incident } from '@aftermark/domain';
import { useState } from 'react';
import { useToast } from '../../components/ui';
import { useNowMs } from '../../hooks/useNowMs';
import { getErrorMessage } from '../../store/appError';
import { useLicenseState, useSession } from '../../store/hooks';
import { useRecordOutcomesMutation, useRetractOutcomesMutation } from '../../store/streetEndpoints';
import type { StreetAddress } from '../../types/streets';
import type { OutcomeInput } from '../../usecases/recordOutcomes';
import { describeAddresses, type Viewer } from './addressText';

export type OutcomeChoice = Pick<OutcomeInput, 'outcome' | 'note' | 'isUntouchedOnly'>;

export type AddressSheet =
  | { kind: 'visits' | 'quick'; address: StreetAddress }
  | { kind: 'selection'; addresses: StreetAddress[]; onDone(): void }
  | { kind: 'rest'; addresses: StreetAddress[]; scopeText: string };

/** What a screen can do with its addresses. It also renders `AddressSheets` and `UndoBar`. */
export interface AddressActions {
  incidentId: string;
  viewer: Viewer;
  /** False for a reviewer, with an expired license, and in a closed incident. */
  canCapture: boolean;
  sheet: AddressSheet | null;
  /** What Undo would retract. */
  lastMarking: { outcomeIds: string[]; message: string } | null;
  setSheet(sheet: AddressSheet | null): void;
  /** Opens the quick sheet, or the visits of an address that has some. */
  openAddress(address: StreetAddress): void;
  /** Resolves with the message of a failure, which a toast also shows. */
  markAddresses(addresses: StreetAddress[], choice: OutcomeChoice): Promise<string | null>;
  undoOutcomes(outcomeIds: string[]): Promise<void>;
}

const WITHOUT_RESULT = { selectFromResult: () => ({}) };

export function useAddressActions({ id: incidentId, open }: Incident): AddressActions {
  const { user } = useSession();
  const showToast = useToast();
  const canCapture = useLicenseState() !== 'expired' && open && user.role !== 'reviewer';
  const [recordOutcomes] = useRecordOutcomesMutation(WITHOUT_RESULT);
  const [retractOutcomes] = useRetractOutcomesMutation(WITHOUT_RESULT);
  const [sheet, setSheet] = useState<AddressSheet | null>(null);
  const [lastMarking, setLastMarking] = useState<AddressActions['lastMarking']>(null);

  function replaceSheet(nextSheet: AddressSheet | null): void {
    // After a submission, Undo would seem to apply to it.
    if (nextSheet) setLastMarking(null);
    setSheet(nextSheet);
  }

  return {
    incidentId,
    viewer: { userId: user.id, nowMs: useNowMs() },
    canCapture,
    sheet,
    lastMarking,
    setSheet: replaceSheet,
    openAddress(address) {
      const isEditable = address.draftId !== null || (canCapture && address.records.length === 0);
      replaceSheet({ kind: isEditable ? 'quick' : 'visits', address });
    },
    async markAddresses(addresses, choice) {
      const { data: outcomeIds, error } = await recordOutcomes({
        ...choice,
        incidentId,
        addressPointIds: addresses.map(({ point }) => point.addressPointId),
        seenRequestIds: addresses.flatMap(({ openRequests }) => openRequests.map(({ id }) => id)),
      });
      if (!outcomeIds) {
        showToast(getErrorMessage(error), 'error');
        return getErrorMessage(error);
      }
      const subject =
        addresses.length === 1
          ? describeAddresses(addresses)
          : formatAddressCount(outcomeIds.length);
      const message = `${subject}: ${COVERAGE_STATUS_LABELS[choice.outcome].toLowerCase()}`;
      if (outcomeIds.length > 0) setLastMarking({ outcomeIds, message });
      return null;
    },
    async undoOutcomes(outcomeIds) {
      const { error } = await retractOutcomes(outcomeIds);
      if (error) showToast(getErrorMessage(error), 'error');
      else setLastMarking(null);
    },
  };
}
