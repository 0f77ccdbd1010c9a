import type { AftermarkClient } from '@aftermark/api-client';
import {
  offsetPosition,
  type AddressImportOptions,
  type AddressImportReport,
  type Position,
} from '@aftermark/domain';

export interface AddressRow {
  street: string;
  /** Distance from the origin of `getStreetPosition`. */
  eastM: number;
  unit?: string;
  town?: string;
  dollars?: number;
  guid?: string;
  siteType?: string;
}

export function getStreetPosition(eastM: number): Position {
  return offsetPosition({ lat: 44.1, lng: -72.6 }, eastM, 0);
}

/** `count` houses, 20 m apart, numbered from 1. */
export function createStreetRows(count: number): AddressRow[] {
  return Array.from({ length: count }, (_value, index) => ({
    street: `${index + 1} Canal St`,
    eastM: index * 20,
  }));
}

/** A half-typed search, and the one street of `SPELLED_STREET_ROWS` that it finds. */
export const STREET_SEARCHES = [
  ['Cani', 'Cañizal Rd'],
  ['peña', 'Penasco Dr'],
  ['otar', 'O’Tarrel Ln'],
  ['delac', 'De La Cruz Ave'],
  ['mc kin', 'McKinley St'],
  ['Soren', 'Sørensen Way'],
] as const;

export const SPELLED_STREET_ROWS: AddressRow[] = STREET_SEARCHES.map(([, name], index) => ({
  street: `1 ${name}`,
  eastM: 500 + index * 20,
}));

export function formatAddressFile(rows: AddressRow[]): string {
  const lines = rows.map(({ street, eastM, unit, town, dollars, guid, siteType }) => {
    const { lat, lng } = getStreetPosition(eastM);
    return `${[street, unit, town, '05641', lat, lng, dollars, guid, siteType].join()}\n`;
  });
  return `address,unit,town,zip,lat,lng,structure_value,guid,site_type\n${lines.join('')}`;
}

export function importRows(
  { admin }: { admin: { client: AftermarkClient } },
  rows: AddressRow[],
  query: AddressImportOptions = {},
): Promise<AddressImportReport> {
  return admin.client.importAddresses({ query, body: new Blob([formatAddressFile(rows)]) });
}
