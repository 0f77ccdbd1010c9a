import type { Option } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { Chip } from './Chip';
import { RadioRow } from './ChoiceRow';
import { Column } from './Layout';
import { BottomSheet } from './Overlay';

interface SelectChipProps<Value extends string> {
  label: string;
  /** The label of the `null` value, such as "All municipalities". */
  placeholder: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter chip that opens its options in a bottom sheet. */
export function SelectChip<Value extends string>({
  label,
  placeholder,
  options,
  value,
  onChange,
}: SelectChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find(option => option.value === value)?.label ?? placeholder;
  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Column gap="sm" role="radiogroup" aria-label={label}>
          {[{ value: null, label: placeholder }, ...options].map(option => (
            <RadioRow
              key={option.value ?? ''}
              label={option.label}
              isChecked={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Column>
      </BottomSheet>
    </>
  );
}
