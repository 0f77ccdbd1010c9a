import { LIMITS, type AddressPoint, type Position } from '@aftermark/domain';
import { Combobox, Group, Text, TextInput, useCombobox, type TextInputProps } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useLayoutEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useApiQuery } from '../../api/useApiQuery';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { focusNextField } from './fieldNavigation';

interface AddressInputProps extends Pick<TextInputProps, 'error' | 'className' | 'autoFocus'> {
  value: string;
  /** Suggestions near it come first. */
  position?: Position | null;
  onChange: (street: string) => void;
  onChoose: (point: AddressPoint) => void;
}

/** A street line with the county's suggestions. Enter or Tab takes the highlighted one; Escape hides them. */
export function AddressInput({
  value,
  position,
  onChange,
  onChoose,
  ...inputProps
}: AddressInputProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const municipalityNames = useMunicipalityNames();
  const combobox = useCombobox();
  const { dropdownOpened, selectFirstOption } = combobox;
  const search = value.trim().slice(0, LIMITS.streetLength);
  const isSearching = dropdownOpened && search !== '';
  const { data, isPlaceholderData, isError, refetch } = useApiQuery(
    'suggestAddresses',
    isSearching ? { query: { search, ...position } } : null,
    { placeholderData: keepPreviousData },
  );
  const points = isSearching ? data?.points : undefined;

  useLayoutEffect(() => void selectFirstOption(), [points, selectFirstOption]);

  function finishInput(point: AddressPoint | undefined): void {
    // The point decides which of the next fields are prefilled.
    flushSync(() => {
      combobox.closeDropdown();
      if (point) onChoose(point);
    });
    focusNextField(inputRef.current!);
  }

  /** Enter came before the suggestions. An unseen choice is made only when there is no other. */
  async function finishAfterResponse(input: HTMLInputElement): Promise<void> {
    const [point, otherPoint] = (await refetch({ cancelRefetch: false })).data?.points ?? [];
    const isUnchanged = input.value === value && document.activeElement === input;
    if (isUnchanged && !otherPoint) finishInput(point);
  }

  function handleKeyDown(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.key === 'Escape') combobox.closeDropdown();
    if (event.key === 'ArrowDown' || event.key === 'ArrowUp') {
      event.preventDefault();
      if (!dropdownOpened) combobox.openDropdown();
      else if (event.key === 'ArrowDown') combobox.selectNextOption();
      else combobox.selectPreviousOption();
    }
    const hasCurrentPoints = points !== undefined && !isPlaceholderData;
    const point = hasCurrentPoints
      ? (points[combobox.getSelectedOptionIndex()] ?? points[0])
      : undefined;
    if (event.key === 'Tab' && !event.shiftKey && point) onChoose(point);
    if (event.key !== 'Enter' || event.ctrlKey || event.metaKey || !isSearching) return;
    event.preventDefault();
    if (hasCurrentPoints) finishInput(point);
    else void finishAfterResponse(event.currentTarget);
  }

  return (
    <Combobox
      store={combobox}
      shadow="md"
      onOptionSubmit={id => finishInput(points?.find(point => point.addressPointId === id))}
    >
      <Combobox.Target withExpandedAttribute withKeyboardNavigation={false}>
        <TextInput
          {...inputProps}
          ref={inputRef}
          name="street"
          role="combobox"
          label="Street address"
          placeholder="House number, then the street"
          value={value}
          onChange={event => {
            onChange(event.currentTarget.value);
            combobox.openDropdown();
          }}
          onKeyDown={handleKeyDown}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={!points?.length && !isError}>
        <Combobox.Options
          aria-label="County addresses"
          aria-busy={isPlaceholderData}
          mah={280}
          style={{ overflowY: 'auto' }}
        >
          {points?.map(({ addressPointId, street, municipalityId, postalCode }) => (
            <Combobox.Option key={addressPointId} value={addressPointId}>
              <Group justify="space-between" gap="xs">
                <Text fw={600}>{street}</Text>
                <Text size="sm">{municipalityNames[municipalityId ?? ''] ?? postalCode}</Text>
              </Group>
            </Combobox.Option>
          ))}
        </Combobox.Options>
        {isError && <Combobox.Empty>The county’s addresses didn’t load.</Combobox.Empty>}
      </Combobox.Dropdown>
    </Combobox>
  );
}
