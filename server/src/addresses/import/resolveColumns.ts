import {
  ADDRESS_COLUMNS,
  LIMITS,
  type AddressColumn,
  type AddressImportOptions,
} from '@aftermark/domain';
import { toCellText } from './cellText';
import { COLUMN_ALIASES, VALUE_TESTS } from './columnAliases';
import { matchHeader, type HeaderMatch } from './matchHeader';
import type { DataRow } from '../../dataFiles/dataLayer';

export type ColumnIndexes = Partial<Record<AddressColumn, number>>;

/** Finds the index of each column for one batch of a file's rows. */
type ColumnResolver = (headers: readonly string[], rows: readonly DataRow[]) => ColumnIndexes;

interface ColumnCandidate extends HeaderMatch {
  index: number;
}

/** Whether most values at `index` fit `column`; `undefined` without a test, or until there are values. */
type FitCheck = (column: AddressColumn, index: number) => boolean | undefined;

/** Where a part under an unknown header may stand, relative to the street name. */
const OFFSETS_FROM_STREET_NAME = [
  ['preDirectional', -1],
  ['streetType', 1],
  ['postDirectional', 2],
] as const;
/** The states CT and NE, and the side of a street, would pass as a street type or a directional. */
const NON_STREET_HEADER = /state|region|side|(^|_)st$/i;

function findHeaderIndex(headers: readonly string[], name: string): number {
  const exactIndex = headers.indexOf(name);
  return exactIndex >= 0
    ? exactIndex
    : headers.findIndex(header => header.toLowerCase() === name.toLowerCase());
}

function findNamedColumns(
  headers: readonly string[],
  options: AddressImportOptions,
): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  for (const column of ADDRESS_COLUMNS) {
    const index = options[column] ? findHeaderIndex(headers, options[column]) : -1;
    if (index >= 0) indexes[column] = index;
  }
  return indexes;
}

/** The columns that `options` name or turn off, and those that would take precedence over them. */
function listOverriddenColumns(options: AddressImportOptions): Set<AddressColumn> {
  const columns = new Set(ADDRESS_COLUMNS.filter(column => options[column] !== undefined));
  if (options.streetName || options.fullStreetName)
    columns.add('fullAddress').add('fullStreetName');
  if (options.latitude || options.longitude) columns.add('geometry');
  // The postal city would stand in for a municipality that was turned off.
  if (options.municipality === '') columns.add('postalCity');
  return columns;
}

export function countRecognizedHeaders(
  headers: readonly string[],
  options: AddressImportOptions,
): number {
  const namedIndexes = Object.values(findNamedColumns(headers, options));
  return headers.filter(
    (header, index) => namedIndexes.includes(index) || matchHeader(header).length > 0,
  ).length;
}

/** Selects among the `candidates` for `column`, which are sorted best first. */
function selectCandidate(
  column: AddressColumn,
  candidates: ColumnCandidate[],
  indexes: ColumnIndexes,
  checkFit: FitCheck,
): ColumnCandidate | undefined {
  // Also the last choice when its values do not fit, so that an error can name the cause.
  const bestByHeader = candidates.find(candidate => !candidate.isAmbiguous);
  if (column === 'streetName') {
    // A NAME is a street's only beside its type; otherwise it is an owner's or a landmark's.
    const expectsName = indexes.streetType !== undefined && indexes.fullStreetName === undefined;
    return bestByHeader ?? (expectsName ? candidates[0] : undefined);
  }
  return (
    candidates.find(candidate => checkFit(column, candidate.index) ?? candidate === bestByHeader) ??
    bestByHeader
  );
}

function assignColumns(
  headers: readonly string[],
  candidates: ColumnCandidate[],
  options: AddressImportOptions,
  checkFit: FitCheck,
): ColumnIndexes {
  const indexes = findNamedColumns(headers, options);
  const overriddenColumns = listOverriddenColumns(options);
  const isUnused = (index: number): boolean => !Object.values(indexes).includes(index);

  const situsColumns = new Set<AddressColumn>();
  for (const column of Object.keys(COLUMN_ALIASES) as AddressColumn[]) {
    if (overriddenColumns.has(column)) continue;
    const choices = candidates.filter(choice => choice.column === column && isUnused(choice.index));
    const candidate = selectCandidate(column, choices, indexes, checkFit);
    if (candidate) indexes[column] = candidate.index;
    if (candidate?.isSitus) situsColumns.add(column);
  }
  // Beside SITUS_NUM and SITUS_STREET, a plain ADDRESS is the owner's mailing address.
  const hasSitusParts = situsColumns.has('houseNumber') && situsColumns.has('streetName');
  if (hasSitusParts && !situsColumns.has('fullAddress') && !options.fullAddress)
    delete indexes.fullAddress;

  for (const [column, offset] of OFFSETS_FROM_STREET_NAME) {
    if (indexes.streetName === undefined || overriddenColumns.has(column)) continue;
    const index = indexes.streetName + offset;
    const isUnknownHeader = isUnused(index) && !NON_STREET_HEADER.test(headers[index] ?? '');
    if (isUnknownHeader && checkFit(column, index)) indexes[column] ??= index;
  }
  return indexes;
}

/**
 * A column is the header that `options` name, else the best recognized header whose values fit it.
 * The first batch that has values under a header decides whether they fit, for the whole file.
 */
export function createColumnResolver(options: AddressImportOptions): ColumnResolver {
  const fitByCandidate = new Map<string, boolean>();
  const matchesByIndex: HeaderMatch[][] = [];

  return (headers, rows) => {
    const candidates = headers
      .flatMap((header, index) =>
        (matchesByIndex[index] ??= matchHeader(header)).map(match => ({ ...match, index })),
      )
      .sort((left, right) => left.rank - right.rank);
    const checkFit: FitCheck = (column, index) => {
      const [key, isValid] = [`${column} ${index}`, VALUE_TESTS[column]];
      if (isValid && !fitByCandidate.has(key)) {
        const texts = rows
          .map(row => toCellText(row.cells[index]).slice(0, LIMITS.streetLength))
          .filter(Boolean);
        if (texts.length > 0)
          fitByCandidate.set(key, texts.filter(isValid).length >= texts.length / 2);
      }
      return fitByCandidate.get(key);
    };
    return assignColumns(headers, candidates, options, checkFit);
  };
}
