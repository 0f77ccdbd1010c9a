import {
  formatAddressCount,
  formatInteger,
  groupItems,
  joinDetails,
  LIMITS,
  type AreaCoverage,
  type SelectedPoint,
} from '@aftermark/domain';
import { Button, CloseButton, Group, Loader, Select, Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { getErrorMessage } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import type { AddressSelection } from './useAddressSelection';

const DEBOUNCE_DELAY_MS = 200;

function StreetPicker({ onPick }: { onPick: AddressSelection['addPoints'] }): ReactNode {
  const [text, setText] = useState('');
  const [search] = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  const { data, error, isFetching } = useApiQuery(
    'searchCountyStreets',
    { query: { search } },
    { staleTime: 'static', gcTime: 0, placeholderData: keepPreviousData },
  );
  const streets = data?.streets ?? [];
  return (
    <Select
      label="Add a street"
      description="Or draw around addresses on the map."
      placeholder="Street name"
      size="md"
      searchable
      maxLength={LIMITS.searchLength}
      leftSection={<IoSearchOutline size={18} />}
      nothingFoundMessage={isFetching ? 'Searching…' : 'No street matches'}
      error={error && getErrorMessage(error)}
      data={streets.map(({ name }, index) => ({ value: String(index), label: name }))}
      filter={({ options }) => options}
      renderOption={({ option }) => {
        const { name, municipalityName, addressCount } = streets[Number(option.value)]!;
        return (
          <div>
            <Text>{name}</Text>
            <Text size="sm" opacity={0.75}>
              {joinDetails([municipalityName, formatAddressCount(addressCount)])}
            </Text>
          </div>
        );
      }}
      value={null}
      searchValue={text}
      onSearchChange={setText}
      onOptionSubmit={index => {
        onPick({ kind: 'street', ...streets[Number(index)]! });
        setText('');
      }}
    />
  );
}

function groupByStreet(points: SelectedPoint[]): [string, SelectedPoint[]][] {
  return [...groupItems(points, point => point.streetName)].sort(([left], [right]) =>
    left.localeCompare(right, 'en', { numeric: true }),
  );
}

interface SelectedStreetsProps {
  selection: AddressSelection;
  otherAreas: AreaCoverage[];
}

export function SelectedStreets({ selection, otherAreas }: SelectedStreetsProps): ReactNode {
  const { points, isLoading, isChanged } = selection;
  const moves = otherAreas.flatMap(({ id, name }) => {
    const count = points.filter(point => point.areaId === id).length;
    return count > 0 ? `${formatInteger(count)} from ${name}` : [];
  });
  return (
    <>
      <StreetPicker onPick={selection.addPoints} />
      <Stack gap={0}>
        <Group justify="space-between" wrap="nowrap" align="flex-start" mb="xxs" mih={30}>
          <div role="status" aria-label="Selected addresses">
            <Text fw={700} size="xl">
              {formatAddressCount(points.length)}{' '}
              {isLoading && <Loader component="span" size="xs" />}
            </Text>
            {moves.length > 0 && (
              <Text size="sm" c="warning">
                Takes {moves.join(', ')}.
              </Text>
            )}
          </div>
          {isChanged && (
            <Button size="compact-md" variant="subtle" flex="none" onClick={selection.undoEdit}>
              Undo
            </Button>
          )}
        </Group>
        {groupByStreet(points).map(([name, streetPoints]) => (
          <Group key={name} gap="xs" wrap="nowrap" style={{ borderTop: 'var(--border)' }}>
            <Text flex={1}>{name}</Text>
            <Text c="dimmed">{formatInteger(streetPoints.length)}</Text>
            <CloseButton
              size="lg"
              iconSize={18}
              aria-label={`Remove ${name}`}
              onClick={() => selection.removePoints(streetPoints)}
            />
          </Group>
        ))}
      </Stack>
    </>
  );
}
