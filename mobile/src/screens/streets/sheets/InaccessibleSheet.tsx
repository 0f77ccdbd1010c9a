import { LIMITS } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { BottomSheet, Button, Chip, Notice, Row, TextField } from '../../../components/ui';
import type { OutcomeChoice } from '../useAddressActions';

const COMMON_REASONS = ['Road under water', 'Road blocked', 'Locked gate', 'Unsafe to approach'];

interface InaccessibleSheetProps {
  /** "52 Canal St", or "3 addresses". */
  subject: string;
  /** Resolves with the message of a failure. */
  onConfirm: (choice: OutcomeChoice) => Promise<string | null>;
  onClose: () => void;
}

export function InaccessibleSheet({
  subject,
  onConfirm,
  onClose,
}: InaccessibleSheetProps): ReactNode {
  const [note, setNote] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  return (
    <BottomSheet isOpen title={`Can’t reach ${subject}`} onClose={onClose}>
      <Row isWrapping role="radiogroup" aria-label="Common reasons">
        {COMMON_REASONS.map(reason => (
          <Chip
            key={reason}
            role="radio"
            label={reason}
            isSelected={reason === note}
            onPress={() => setNote(reason === note ? '' : reason)}
          />
        ))}
      </Row>
      <TextField
        label="Reason"
        placeholder="Optional"
        hint="Your whole team can read it. Leave out names and phone numbers."
        maxLength={LIMITS.outcomeNoteLength}
        value={note}
        onChangeText={setNote}
      />
      {errorMessage && <Notice tone="error" title="Not saved" message={errorMessage} />}
      <Button
        label="Mark inaccessible"
        icon="ban-outline"
        onPress={() => void onConfirm({ outcome: 'inaccessible', note }).then(setErrorMessage)}
      />
    </BottomSheet>
  );
}
