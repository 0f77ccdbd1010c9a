import {
  ADDRESS_COLUMN_LABELS,
  ADDRESS_COLUMNS,
  type AddressColumn,
  type AddressImportOptions,
} from '@aftermark/domain';
import { AddressImportError } from './AddressImportError';
import { COLUMN_ALIASES } from './columnAliases';

export type ColumnIndexes = Partial<Record<AddressColumn, number>>;

const SHAPEFILE_NAME_LENGTH = 10;
const LISTED_HEADERS_LENGTH = 400;

const ALIASES = ADDRESS_COLUMNS.flatMap(column =>
  COLUMN_ALIASES[column].split(/\s+/).map((key, rank) => ({ column, key, rank })),
);
const ALIASES_BY_KEY = new Map(ALIASES.map(alias => [alias.key, alias]));
const ALIASES_BY_LENGTH = [...ALIASES].sort((left, right) => left.key.length - right.key.length);

/** "* Street Type (e.g. road)" gives "streettype". */
function toHeaderKey(header: string): string {
  return header
    .toLowerCase()
    .replace(/#/g, 'number')
    .replace(/\([^()]*\)|[^a-z\d]/g, '');
}

function findAlias(header: string): (typeof ALIASES)[number] | undefined {
  const key = toHeaderKey(header);
  const mayBeTruncated = header.length === SHAPEFILE_NAME_LENGTH && key.length >= 7;
  return (
    ALIASES_BY_KEY.get(key) ??
    (mayBeTruncated ? ALIASES_BY_LENGTH.find(alias => alias.key.startsWith(key)) : undefined)
  );
}

function findHeaderIndex(headers: readonly string[], name: string): number {
  const exactIndex = headers.indexOf(name);
  return exactIndex >= 0
    ? exactIndex
    : headers.findIndex(header => header.toLowerCase() === name.toLowerCase());
}

/** Finds the index of each column: the header that `options` name, else the best recognized one. */
export function resolveColumns(
  headers: readonly string[],
  options: AddressImportOptions,
): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  for (const column of ADDRESS_COLUMNS) {
    const index = options[column] ? findHeaderIndex(headers, options[column]) : -1;
    if (index >= 0) indexes[column] = index;
  }

  // A recognized column must not take precedence over the named columns that it can replace.
  const disabledColumns = new Set(ADDRESS_COLUMNS.filter(column => options[column] !== undefined));
  if (options.streetName || options.fullStreetName)
    disabledColumns.add('fullAddress').add('fullStreetName');
  if (options.latitude || options.longitude) disabledColumns.add('geometry');

  const namedIndexes = Object.values(indexes);
  const matches = headers
    .flatMap((header, index) => {
      const alias = namedIndexes.includes(index) ? undefined : findAlias(header);
      return alias && !disabledColumns.has(alias.column) ? [{ ...alias, index }] : [];
    })
    .sort((left, right) => left.rank - right.rank);
  for (const { column, index } of matches) indexes[column] ??= index;
  return indexes;
}

/** Throws when a named column is absent, or the columns cannot give an address and a position. */
export function assertColumnsSufficient(
  headers: readonly string[],
  indexes: ColumnIndexes,
  options: AddressImportOptions,
): void {
  const hasColumn = (column: AddressColumn): boolean => indexes[column] !== undefined;
  const headerList = `The file's columns are: ${headers.filter(Boolean).join(', ').slice(0, LISTED_HEADERS_LENGTH)}.`;

  const absentColumn = ADDRESS_COLUMNS.find(column => options[column] && !hasColumn(column));
  if (absentColumn) {
    throw new AddressImportError(
      `The column "${options[absentColumn]}" (${ADDRESS_COLUMN_LABELS[absentColumn]}) is not in the file. ${headerList}`,
      [absentColumn],
    );
  }
  if (!hasColumn('fullAddress') && !hasColumn('fullStreetName') && !hasColumn('streetName')) {
    throw new AddressImportError(
      `No address column was recognized. Name the full address column, or the house number and street name columns. ${headerList}`,
      ['fullAddress', 'houseNumber', 'streetName'],
    );
  }
  const absentAxes = (['latitude', 'longitude'] as const).filter(column => !hasColumn(column));
  if (absentAxes.length > 0 && !hasColumn('geometry')) {
    throw new AddressImportError(
      `No ${absentAxes.join(' or ')} column was recognized. ${headerList}`,
      absentAxes,
    );
  }
}
