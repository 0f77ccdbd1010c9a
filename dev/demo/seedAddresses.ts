import { Readable } from 'node:stream';
import type { ApiClient } from '@aftermark/api-client';
import type { Position } from '@aftermark/domain';
import { stringify } from 'csv-stringify/sync';
import type { Pool } from 'pg';
import { importAddresses } from '../../server/src/addresses/import/importAddresses';
import { DEMO_COUNTY_NAME, type DemoAddress } from './demoCounty';

const CSV_HEADERS = {
  street: 'Address',
  unit: 'Unit',
  postalCode: 'ZIP',
  municipalityName: 'Municipality',
  lat: 'Latitude',
  lng: 'Longitude',
  valueDollars: 'Structure value',
};

export async function importDemoAddresses(
  pool: Pool,
  organizationId: string,
  addresses: DemoAddress[],
): Promise<void> {
  const csv = stringify(addresses, { header: true, columns: CSV_HEADERS });
  await importAddresses(pool, organizationId, Readable.from([Buffer.from(csv)]));
}

/** Adds each municipality that the imported points name, and returns the ids by name. */
export async function seedMunicipalities(
  pool: Pool,
  admin: ApiClient,
): Promise<Map<string, string>> {
  const { rows } = await pool.query<Position & { name: string }>(
    `SELECT initcap(coalesce(municipality_name, 'Unincorporated area')) AS name, avg(lat) AS lat, avg(lng) AS lng
     FROM address_points GROUP BY 1`,
  );
  const idsByName = new Map<string, string>();
  for (const row of rows) {
    const { id } = await admin.createMunicipality({ body: { ...row, county: DEMO_COUNTY_NAME } });
    idsByName.set(row.name, id);
  }
  return idsByName;
}
