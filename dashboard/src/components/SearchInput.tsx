import { LIMITS } from '@aftermark/domain';
import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';

const DEBOUNCE_DELAY_MS = 250;

interface SearchInputProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ placeholder, value, onChange }: SearchInputProps): ReactNode {
  // `value` is debounced and trimmed, so the field shows the typed text until it loses the focus.
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS);
  return (
    <TextInput
      type="search"
      aria-label="Search"
      placeholder={placeholder}
      w={{ base: 'min(14rem, 75vw)', md: '20rem' }}
      maxLength={LIMITS.searchLength}
      leftSection={<IoSearchOutline size={18} />}
      value={typedText ?? value}
      onChange={event => {
        setTypedText(event.currentTarget.value);
        reportChange(event.currentTarget.value.trim());
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(null);
      }}
    />
  );
}
