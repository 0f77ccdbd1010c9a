import {
  ADDRESS_COLUMN_LABELS,
  ADDRESS_COLUMNS,
  type AddressColumn,
  type AddressImportOptions,
} from '@aftermark/domain';
import { DataFileError } from '../../dataFiles/DataFileError';
import type { ColumnIndexes } from './resolveColumns';

const LISTED_HEADERS_LENGTH = 400;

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
    throw new DataFileError(
      `The column "${options[absentColumn]}" (${ADDRESS_COLUMN_LABELS[absentColumn]}) is not in the file. ${headerList}`,
      [absentColumn],
    );
  }
  if (!hasColumn('fullAddress') && !hasColumn('fullStreetName') && !hasColumn('streetName')) {
    throw new DataFileError(
      `No address column was recognized. Name the full address column, or the house number and street name columns. ${headerList}`,
      ['fullAddress', 'houseNumber', 'streetName'],
    );
  }
  const absentAxes = (['latitude', 'longitude'] as const).filter(column => !hasColumn(column));
  if (absentAxes.length > 0 && !hasColumn('geometry')) {
    throw new DataFileError(
      `No ${absentAxes.join(' or ')} column was recognized. ${headerList}`,
      absentAxes,
    );
  }
}
