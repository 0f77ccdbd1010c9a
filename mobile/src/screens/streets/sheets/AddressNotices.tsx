import { COVERAGE_STATUS_LABELS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import type { StreetAddress } from '../../../types/streets';
import { RequestNotices } from '../AddressStatus';
import { describeLastVisit } from '../addressText';
import type { AddressActions } from '../useAddressActions';

interface AddressNoticesProps {
  address: StreetAddress;
  actions: AddressActions;
}

/** The open visit requests of an address and its latest outcome, which its author can undo. */
export function AddressNotices({ address, actions }: AddressNoticesProps): ReactNode {
  const { latestOutcome } = address;
  const { viewer, undoOutcomes, setSheet } = actions;
  const undoAction = latestOutcome?.userId === viewer.userId && {
    label: 'Undo',
    onPress(): void {
      setSheet(null);
      void undoOutcomes([latestOutcome.id]);
    },
  };
  return (
    <>
      <RequestNotices address={address} viewer={viewer} />
      {latestOutcome && (
        <Notice
          tone={latestOutcome.outcome === 'inaccessible' ? 'inaccessible' : 'neutral'}
          title={`Marked ${COVERAGE_STATUS_LABELS[latestOutcome.outcome].toLowerCase()}`}
          message={describeLastVisit({ ...address, records: [] }, viewer)}
          action={undoAction || undefined}
        />
      )}
    </>
  );
}
