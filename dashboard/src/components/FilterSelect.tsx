import { createOptions } from '@aftermark/domain';
import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './FilterSelect.module.css';

interface FilterSelectProps<Value extends string> {
  label: string;
  /** Label of the option that clears the filter. */
  anyLabel: string;
  labelsByValue: Record<Value, string>;
  value: string | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterSelect<Value extends string>({
  label,
  anyLabel,
  labelsByValue,
  value,
  onChange,
}: FilterSelectProps<Value>): ReactNode {
  return (
    <NativeSelect
      aria-label={label}
      classNames={{ input: classes.input }}
      data={[{ value: '', label: anyLabel }, ...createOptions(labelsByValue)]}
      value={value ?? ''}
      onChange={event => onChange((event.currentTarget.value as Value) || undefined)}
    />
  );
}
