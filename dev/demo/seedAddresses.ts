import { Readable } from 'node:stream';
import type { AftermarkClient } from '@aftermark/api-client';
import { offsetPosition, type Position } from '@aftermark/domain';
import { stringify } from 'csv-stringify/sync';
import type { Pool } from 'pg';
import { importAddresses } from '../../server/src/addresses/import/importAddresses';
import { replacePlaces } from '../../server/src/places/placeQueries';
import { DEMO_COUNTY_NAME, type DemoAddress } from './demoCounty';
import { DEMO_ORIGIN } from './demoPositions';

const PLACE_NAMES = [
  'Fenn Hollow village',
  'North Alder town',
  'Tamarack town',
  'West Millbrook town',
];
const PLACE_SPACING_M = 2_000;

const CSV_HEADERS = {
  street: 'Address',
  unit: 'Unit',
  postalCode: 'ZIP',
  municipalityName: 'Municipality',
  lat: 'Latitude',
  lng: 'Longitude',
  valueDollars: 'Structure value',
  siteType: 'Site type',
  unitCount: 'Number of units',
  parcelId: 'Parcel ID',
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
  admin: AftermarkClient,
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

/** Fictional neighbors, so that the municipality import has something to find. */
export async function seedPlaces(pool: Pool): Promise<void> {
  const county = { county: DEMO_COUNTY_NAME, countyId: '50999', state: 'VT', stateName: 'Vermont' };
  await replacePlaces(
    pool,
    PLACE_NAMES.map((name, index) => ({
      ...county,
      ...offsetPosition(DEMO_ORIGIN, 0, (index + 1) * PLACE_SPACING_M),
      name,
      externalPlaceId: `demo-${index}`,
      population: null,
    })),
  );
}
