import {
  ADDRESS_COLUMN_LABELS,
  ADDRESS_COLUMNS,
  describeUnusedHeaders,
  type AddressColumn,
  type AddressImportOptions,
  type AddressPreview,
} from '@aftermark/domain';
import { Button, Group, NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Eyebrow } from '../../../components/Eyebrow';

const MAIN_COLUMNS: readonly AddressColumn[] = [
  'fullAddress',
  'houseNumber',
  'streetName',
  'unit',
  'municipality',
  'postalCode',
  'siteType',
  'structureValue',
];

interface ColumnSelectsProps {
  preview: AddressPreview;
  options: AddressImportOptions;
  onChange: (changes: AddressImportOptions) => void;
}

/** Shows the main columns and those in use; the rest on request. */
export function ColumnSelects({ preview, options, onChange }: ColumnSelectsProps): ReactNode {
  const [isExpanded, { toggle }] = useDisclosure();
  const getHeader = (column: AddressColumn): string | undefined =>
    options[column] ?? preview.columnNames[column];
  const mainColumns = getHeader('geometry')
    ? MAIN_COLUMNS
    : [...MAIN_COLUMNS, 'latitude', 'longitude'];
  const columns = ADDRESS_COLUMNS.filter(
    column => isExpanded || mainColumns.includes(column) || getHeader(column) !== undefined,
  );
  return (
    <Stack gap={4}>
      <Group justify="space-between">
        <Eyebrow>Columns</Eyebrow>
        <Button variant="subtle" size="compact-sm" onClick={toggle} aria-expanded={isExpanded}>
          {isExpanded ? 'Show fewer' : 'Show all'}
        </Button>
      </Group>
      <SimpleGrid cols={{ base: 1, xs: 2, md: 3, lg: 5 }} verticalSpacing="xs">
        {columns.map(column => (
          <NativeSelect
            key={column}
            label={ADDRESS_COLUMN_LABELS[column]}
            data={[{ value: '', label: 'Not used' }, ...preview.headers]}
            value={getHeader(column) ?? ''}
            onChange={event => onChange({ [column]: event.currentTarget.value })}
          />
        ))}
      </SimpleGrid>
      <Text c="dimmed" mt={4} style={{ overflowWrap: 'anywhere' }}>
        {describeUnusedHeaders(preview.unusedHeaders)}
      </Text>
    </Stack>
  );
}
