import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getTestDataPath, hasTestData } from '../../../test/support/data/testData';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { importPlaces } from './importPlaces';

const server = await useTestServer();
const { admin } = await server.createOrganization();
const directory = await mkdtemp(path.join(tmpdir(), 'aftermark-places-'));
afterAll(() => rm(directory, { recursive: true }));

const GAZETTEER_HEADER = 'USPS\tGEOID\tNAME\tFUNCSTAT\tINTPTLAT\tINTPTLONG   ';
const FILES = {
  'places.txt': `${GAZETTEER_HEADER}
CO\t0800100\tSt. Iñigo city\tA\t39.1\t-105.1   
CO\t0800200\tFerry CDP\tS\t39.2\t-105.2
`,
  'subdivisions.txt': `${GAZETTEER_HEADER}
CO\t0890100100\tSt. Iñigo town\tC\t39.1\t-105.1
CO\t0890100300\tQuarry township\tA\t39.3\t-105.3
CO\t0890300400\tBirch CCD\tS\t40\t-106
`,
  'estimates.csv': `SUMLEV,STATE,COUNTY,PLACE,NAME,STNAME,POPESTIMATE2024
050,08,901,00000,Alder County,Colorado,900
050,08,903,00000,Birch County,Colorado,500
157,08,903,00100,St. Inigo city (pt.),Colorado,20
157,08,901,00100,St. Inigo city (pt.),Colorado,700
`,
};
const ALDER_COUNTY_NAMES = ['Quarry township', 'St. Iñigo city', 'Unincorporated Alder County'];

async function importFiles(files: Record<string, string | Uint8Array>) {
  for (const [name, content] of Object.entries(files))
    await writeFile(path.join(directory, name), content);
  return importPlaces(
    server.pool,
    Object.keys(files).map(name => path.join(directory, name)),
  );
}

async function searchPlaces(q: string) {
  return (await admin.client.searchPlaces({ query: { q } })).places;
}

test('reports that nothing is imported yet', async () => {
  await server.pool.query('DELETE FROM places');
  expect(await admin.client.searchPlaces({ query: { q: 'Barre' } })).toEqual({
    places: [],
    isImported: false,
  });
});

describe('search', () => {
  beforeAll(() => importFiles(FILES));

  test.each([
    'Alder County, CO',
    'alder county colorado',
    'Alder Co., CO',
    'Alder, Colorado',
    'Alder County',
    'Al Der County, CO',
  ])('"%s" lists the county', async q => {
    expect((await searchPlaces(q)).map(place => place.name)).toEqual(ALDER_COUNTY_NAMES);
  });

  test.each([
    'St. Iñigo',
    'saint inigo, CO',
    'st in',
    'City of St Inigo',
    'StInigo',
    'stini',
    'Iñigo',
    'St Iʻnigo, CO',
  ])('"%s" finds the place once, in the county of most residents', async q => {
    expect(await searchPlaces(q)).toEqual([
      {
        externalPlaceId: '0800100',
        isListed: false,
        name: 'St. Iñigo city',
        county: 'Alder County',
        state: 'CO',
        lat: 39.1,
        lng: -105.1,
      },
    ]);
  });

  test('a place that spans two counties is listed in both', async () => {
    expect((await searchPlaces('Birch County'))[0]).toMatchObject({
      name: 'St. Iñigo city',
      county: 'Birch County',
    });
  });

  test.each(['%', '_', 'Ferry', 'Quarry, VT', 'nigo'])('"%s" finds nothing', async q => {
    expect(await searchPlaces(q)).toEqual([]);
  });
});

describe('import', () => {
  test('a file that a spreadsheet saved gives the same places', async () => {
    const rows = FILES['estimates.csv'].replace(/\b0+(?=\d)/g, '').replaceAll(',', ';');
    await importFiles({
      ...FILES,
      'estimates.csv': `\ufeffEstimates\r\n;;\r\n${rows}`,
    });
    expect((await searchPlaces('Alder County')).map(place => place.name)).toEqual(
      ALDER_COUNTY_NAMES,
    );
  });

  test('the population is that of the latest year, in any column order', async () => {
    const estimates = FILES['estimates.csv']
      .replaceAll('\n', ',1\n')
      .replace(',1\n', ',POPESTIMATE2020\n');
    await importFiles({ ...FILES, 'estimates.csv': estimates });
    const { rows } = await server.pool.query('SELECT max(population) AS population FROM places');
    expect(rows).toEqual([{ population: 700 }]);
  });

  test('two townships of one name in a county become two municipalities', async () => {
    const secondTownship = 'CO\t0890100500\tQuarry township\tA\t39.5\t-105.3';
    await importFiles({ ...FILES, 'subdivisions.txt': FILES['subdivisions.txt'] + secondTownship });
    const body = { places: await searchPlaces('Quarry township') };
    expect((await admin.client.importMunicipalities({ body })).municipalities).toMatchObject([
      { name: 'Quarry township (north)', lat: 39.5 },
      { name: 'Quarry township (south)', lat: 39.3 },
    ]);
  });

  test('names a missing file, and the line and column of an invalid value', async () => {
    await expect(importFiles({ 'places.txt': FILES['places.txt'] })).rejects.toThrow(
      'county subdivisions',
    );
    await expect(
      importFiles({ ...FILES, 'places.txt': FILES['places.txt'].replace('39.2', '139.2') }),
    ).rejects.toThrow('places.txt: line 3 has an invalid INTPTLAT ("139.2")');
  });

  test('a corrupted file is imported or refused with a message, never with a database error', async () => {
    const files = { ...FILES, 'archive.zip': 'PK\x03\x04' };
    const corruption = fc.record({
      file: fc.constantFrom(...Object.entries(files)),
      offset: fc.nat(200),
      removedCount: fc.nat(40),
      inserted: fc.oneof(
        fc.uint8Array(),
        fc.constantFrom('\0', '"', '\n', '9'.repeat(30), FILES['estimates.csv']),
      ),
    });
    const property = fc.asyncProperty(
      corruption,
      async ({ file: [name, text], offset, removedCount, inserted }) => {
        const parts = [text.slice(0, offset), inserted, text.slice(offset + removedCount)];
        const outcome = await importFiles({
          ...FILES,
          [name]: Buffer.concat(parts.map(part => Buffer.from(part))),
        }).then(
          () => 'Imported',
          (error: Error) => error.message,
        );
        expect(outcome).toMatch(
          /^(Imported|Cannot read .+: |Missing file|The files have no county)/,
        );
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

describe.skipIf(!hasTestData)('the Census files as published', () => {
  let reference: Record<string, string>[];
  beforeAll(async () => {
    const names = [
      'sub-est2024.csv',
      '2024_Gaz_place_national.zip',
      '2024_Gaz_cousubs_national.zip',
    ];
    await importPlaces(
      server.pool,
      names.map(name => getTestDataPath(`places/${name}`)),
    );
    reference = parse(await readFile(getTestDataPath('places/us_municipalities.csv')), {
      columns: true,
    });
  });

  test('give the municipalities of the reference list for every state', async () => {
    const { rows } = await server.pool.query(
      'SELECT DISTINCT external_place_id AS geoid, name, state FROM places WHERE external_place_id <> county_id',
    );
    const listKeys = (places: typeof reference) =>
      places.map(({ geoid, name }) => `${geoid} ${name.replace(/ \((north|south)\)$/, '')}`).sort();
    expect(listKeys(rows)).toEqual(listKeys(reference.filter(({ state }) => state !== 'PR')));
    const counts = ['NJ', 'PA', 'MA'].map(state => rows.filter(row => row.state === state).length);
    expect(counts).toEqual([564, 2_559, 351]);
  });

  test('"Washington County, VT" returns its 21 municipalities and its unincorporated area', async () => {
    const expectedNames = reference.filter(row => row.county_fips === '50023').map(row => row.name);
    expect(expectedNames).toHaveLength(21);
    const places = await searchPlaces('Washington County, VT');
    expect(places.map(place => place.name)).toEqual([
      ...expectedNames,
      'Unincorporated Washington County',
    ]);
  });

  test.each([
    ['Hawaiʻi County', 'Hawaii County'],
    ['lacros', 'La Crosse city'],
    ['o fal', "O'Fallon city"],
    ['Johnsbury, VT', 'St. Johnsbury town'],
  ])('"%s" finds %s', async (q, expectedName) => {
    const places = await searchPlaces(q);
    expect(places.flatMap(({ name, county }) => [name, county])).toContain(expectedName);
  });

  test('keep the accents of the Latin-1 file', async () => {
    expect((await searchPlaces('Dona Ana County, New Mexico'))[0]?.county).toBe('Doña Ana County');
  });
});
