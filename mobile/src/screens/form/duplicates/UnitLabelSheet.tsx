import { createRequiredTextSchema, LIMITS, normalizeAddress } from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { BottomSheet, Button, Chip, Row, TextField } from '../../../components/ui';

const SUGGESTED_LABELS = ['Apt 2', 'Upstairs', 'Rear', 'Garage'];

interface UnitLabelSheetProps {
  existingUnit: string | null;
  onSubmit: (unit: string) => void;
  onClose: () => void;
}

function isSameUnit(left: string | null, right: string | null): boolean {
  return normalizeAddress(null, left).unitKey === normalizeAddress(null, right).unitKey;
}

export function UnitLabelSheet({
  existingUnit,
  onSubmit,
  onClose,
}: UnitLabelSheetProps): ReactNode {
  const unitSchema = createRequiredTextSchema(
    LIMITS.unitLength,
    'Enter a label for this unit.',
  ).refine(
    unit => !isSameUnit(unit, existingUnit),
    'The existing record has this label. Enter a different one.',
  );
  const { control, handleSubmit } = useForm({
    defaultValues: { unit: '' },
    resolver: zodResolver(z.object({ unit: unitSchema })),
  });
  const { field, fieldState } = useController({ control, name: 'unit' });
  const submitLabel = (): void => void handleSubmit(({ unit }) => onSubmit(unit))();
  return (
    <BottomSheet
      isOpen
      title="Which unit is this?"
      message="The address is the same, so a label tells the two records apart."
      onClose={onClose}
    >
      <TextField
        label="Unit label"
        isRequired
        autoCapitalize="words"
        placeholder="Like Lot 4"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitLabel}
      />
      <Row isWrapping>
        {SUGGESTED_LABELS.map(label => (
          <Chip
            key={label}
            label={label}
            isSelected={label === field.value}
            onPress={() => field.onChange(label)}
          />
        ))}
      </Row>
      <Button label="Submit as a separate unit" onPress={submitLabel} />
    </BottomSheet>
  );
}
