import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';

const ENCODING_OPTIONS = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'windows-1252', label: 'Windows-1252 (Excel CSV)' },
  { value: 'utf-16le', label: 'UTF-16LE (Excel Unicode text)' },
];

interface EncodingSelectProps {
  value: string | undefined;
  onChange: (encoding: string) => void;
}

export function EncodingSelect({ value = 'utf-8', onChange }: EncodingSelectProps): ReactNode {
  return (
    <NativeSelect
      label="Encoding"
      data={ENCODING_OPTIONS}
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
    />
  );
}
