import { describe, expect, it } from 'vitest';
import {
  createFeature,
  createGisFiles,
  createWorkbook,
  createZip,
} from '../../../../test/support/data/gisFiles';
import { readAddressFile } from '../../../../test/support/data/readAddressFile';
import { getTestDataPath, hasTestData } from '../../../../test/support/data/testData';
import { readFile } from 'node:fs/promises';

async function readAddresses(header: string, lines: string[]) {
  const { points } = await readAddressFile(
    [`${header},lat,lon`, ...lines.map(line => `${line},44.2,-72.5`)].join('\n'),
  );
  return points.map(({ street, unit }) => [street, unit]);
}

describe('faults of real files', () => {
  it.each([
    ['7 UNIT 3,Birch Rd,,', '7 Birch Rd', '3'],
    ['7 #3,Birch Rd,,', '7 Birch Rd', '3'],
    ['7 Apt B,Birch Rd,,B', '7 Birch Rd', 'B'],
    ['7.5,Birch Rd,,', '7 1/2 Birch Rd', null],
    ['"7,5",Birch Rd,,', '7 1/2 Birch Rd', null],
    ['"7,500",Birch Rd,,', '7500 Birch Rd', null],
    ['7,Birch Rd,C,BLDG C APT 2', '7 Birch Rd', 'Bldg C Apt 2'],
    ['7,Birch Rd,C,APT 2', '7 Birch Rd', 'Bldg C Apt 2'],
    ['7,"MARY, OWENS DR",,', '7 Mary Owens Dr', null],
    ['9409,HERON WAY P,,', '9409 Heron Way P', null],
    ['9409,HERON WAY P,,2', '9409 Heron Way P', '2'],
    ['11288,TWP 157 A,,', '11288 Twp 157 A', null],
    ['7,BIRCH RD APT B,,', '7 Birch Rd', 'Apt B'],
    ['7,BIRCH RD B,,APT B', '7 Birch Rd', 'Apt B'],
  ])('reads the parts %s', async (line, street, unit) => {
    expect(await readAddresses('number,street,building,unit', [line])).toEqual([[street, unit]]);
  });

  it.each([
    ['7.5 BIRCH RD', '7 1/2 Birch Rd', null],
    ['"7 MARY, OWENS DR APT 2, BARRE"', '7 Mary Owens Dr', 'Apt 2'],
    ['"7 BROADWAY, FEDERAL WAY"', '7 Broadway', null],
    ['"7 BROADWAY, EAST ST LOUIS"', '7 Broadway', null],
    ['7 ROUTES 2 100', '7 Routes 2 100', null],
    ['7 NULL RD', '7 Null Rd', null],
    ['7 BIRCH RD NULL', '7 Birch Rd', null],
    ['7 BIRCH RD 12180', '7 Birch Rd', null],
  ])('reads the line %s', async (line, street, unit) => {
    expect(await readAddresses('address', [line])).toEqual([[street, unit]]);
  });

  it('tells five-digit units from ZIP codes by the other rows, or by the ZIP column', async () => {
    const expected = [
      ['9 Loft St', '12104'],
      ['9 Loft St', '12105'],
    ];
    expect(await readAddresses('address', ['9 LOFT ST 12104', '9 LOFT ST 12105'])).toEqual(
      expected,
    );
    expect(
      await readAddresses('address,zip', ['9 LOFT ST 12104,77002', '8 LOFT ST 77002,77002']),
    ).toEqual([expected[0], ['8 Loft St', null]]);
  });

  it('counts retired rows and placeholders, and lists the unused columns', async () => {
    const lines = [
      '1 ELM ST,Current',
      '2 ELM ST,RETIRED',
      'STREET NULL,Current',
      '4 ELM ST,Inactive',
    ];
    const file = [
      'ADDR,STATUS,CITY_POSTA,OWNER,Y,X',
      ...lines.map(line => `${line},BARRE,Lee,44,-72`),
    ];
    expect(await readAddressFile(file.join('\n'))).toMatchObject({
      points: [{ street: '1 Elm St', municipalityName: 'Barre' }],
      skippedRows: [
        { reason: 'inactive', rowNumbers: [3, 5] },
        { reason: 'no_street', rowNumbers: [4] },
      ],
      unusedHeaders: ['OWNER'],
    });
  });

  it('restores a fraction and a unit that a workbook holds as dates', async () => {
    const workbook = await createWorkbook({
      Sheet1: [
        ['Add_Number', 'AddNum_Suf', 'Street', 'Unit', 'Zip', 'Lat', 'Lon'],
        [7, new Date('2024-01-02'), 'Birch Rd', new Date('2024-03-04'), 5641, 44.2, -72.5],
      ],
    });
    expect((await readAddressFile(workbook)).points).toMatchObject([
      { street: '7 1/2 Birch Rd', unit: '3-4', postalCode: '05641', lat: 44.2 },
    ]);
  });

  it('refuses lines', async () => {
    const road = createFeature({ ADDRESS: '1 Elm St' }, 'LineString', [
      [-72.5, 44.2],
      [-72.4, 44.2],
    ]);
    for (const file of [
      JSON.stringify(road),
      await createZip(await createGisFiles('ESRI Shapefile', { roads: [road] })),
    ])
      await expect(readAddressFile(file)).rejects.toThrow('holds lines');
  });
});

describe('a chosen coordinate system', () => {
  it('converts X and Y in any number format, and leaves degrees as they are', async () => {
    const pairs = [
      '500619;188955',
      '500,619;188,955',
      '500.619,0;188.955,0',
      '500 619;188 955',
      '-72.49226;44.20083',
    ];
    const { points } = await readAddressFile(
      ['address;x;y', ...pairs.map(pair => `1 Elm St;${pair}`)].join('\n'),
      { crs: 'epsg:32145' },
    );
    expect(points).toMatchObject(
      pairs.map(() => ({ lat: expect.closeTo(44.20083, 4), lng: expect.closeTo(-72.49226, 4) })),
    );
  });

  it('is refused when it puts the points in another country', async () => {
    await expect(
      readAddressFile('address,x,y\n1 Elm St,500619,188955', { crs: 'EPSG:3857' }),
    ).rejects.toThrow('outside the United States');
  });
});

describe.runIf(hasTestData)('published files', () => {
  it.each([
    [
      'ca_alameda_state_plane_shapefile.zip',
      2_849,
      { street: '2127 Broadway', lat: expect.closeTo(37.81062, 4), parcelId: '8-648-17' },
    ],
    [
      'ut_logan.gpkg',
      1_929,
      { street: '357 1/2 E 500 N', siteType: 'Residential', parcelId: '06-038-0006' },
    ],
    [
      'md_baltimore_county.geojson.gz',
      4_413 - 22,
      { municipalityName: 'Middle River', siteType: 'RESIDENTIAL LOW DENSITY' },
    ],
    [
      'tx_houston_parcels.geojson.gz',
      4_098,
      { street: '2000 Bagby St', unit: '11420', structureValue: expect.any(Number) },
    ],
  ])('reads %s', async (fileName, pointCount, expectedPoint) => {
    const { points } = await readAddressFile(
      await readFile(getTestDataPath(`address-points/${fileName}`)),
    );
    expect(points).toHaveLength(pointCount);
    expect(
      points.some(point => expect.objectContaining(expectedPoint).asymmetricMatch(point)),
    ).toBe(true);
  });
});

it('reads no postal city when the municipality column is turned off', async () => {
  const csv = 'address,POSTAL_CITY,lat,lng\n12 Elm St,Barre,44.2,-72.5\n';
  const { points } = await readAddressFile(csv, { municipality: '' });
  expect(points).toMatchObject([{ street: '12 Elm St', municipalityName: null }]);
});
