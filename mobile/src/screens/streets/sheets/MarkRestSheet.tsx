import { formatAddressCount, formatCount, formatInteger } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet, Button, Caption, Notice } from '../../../components/ui';
import { isUntouched } from '../../../rules/streetRules';
import type { StreetAddress } from '../../../types/streets';
import type { AddressActions, OutcomeChoice } from '../useAddressActions';
import { InaccessibleSheet } from './InaccessibleSheet';

interface MarkRestSheetProps {
  addresses: StreetAddress[];
  scopeText: string;
  actions: AddressActions;
}

export function MarkRestSheet({ addresses, scopeText, actions }: MarkRestSheetProps): ReactNode {
  const [isAskingReason, setIsAskingReason] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const targets = addresses.filter(isUntouched);
  const subject = formatAddressCount(targets.length);
  const keptCount =
    addresses.filter(({ status }) => status === 'unvisited').length - targets.length;

  async function markTargets(choice: OutcomeChoice): Promise<string | null> {
    const message = await actions.markAddresses(targets, { ...choice, isUntouchedOnly: true });
    if (!message) actions.setSheet(null);
    return message;
  }

  if (isAskingReason) {
    const onClose = (): void => setIsAskingReason(false);
    return <InaccessibleSheet subject={subject} onConfirm={markTargets} onClose={onClose} />;
  }
  return (
    <BottomSheet
      isOpen
      title={`Mark ${subject}?`}
      message={`This marks every address on ${scopeText} that nobody has visited. Choose “no damage” only if you have seen them all.`}
      onClose={() => actions.setSheet(null)}
    >
      {keptCount > 0 && (
        <Caption>
          {formatCount(keptCount, 'other has', 'others have')} a draft or a visit request, and will
          stay open.
        </Caption>
      )}
      {errorMessage && <Notice tone="error" title="Not saved" message={errorMessage} />}
      <Button
        label={`Mark ${formatInteger(targets.length)} as no damage`}
        icon="checkmark-done"
        onPress={() => void markTargets({ outcome: 'no_damage' }).then(setErrorMessage)}
      />
      <Button
        label="Can’t reach them"
        variant="secondary"
        onPress={() => setIsAskingReason(true)}
      />
    </BottomSheet>
  );
}
