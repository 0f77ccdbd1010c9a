import { FEATURE_KINDS, getBoundsAround } from '@aftermark/domain';
import { readdirSync } from 'node:fs';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  createArea,
  createLine,
  createMapUpload,
  importFeatures,
  LAKE,
  MAP_ORIGIN,
  ROAD,
} from '../../../test/support/api/baseMapFiles';
import { createFeature, createGisFiles, createZip } from '../../../test/support/data/gisFiles';
import { getTestDataPath, hasTestData } from '../../../test/support/data/testData';
import { runCli } from '../../../test/support/server/runCli';
import { startTestServer } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const ADDRESS_FILE = new Blob([
  'address,city,latitude,longitude\n52 Canal St,Orange,44.2001,-72.5\n',
]);

const server = await useTestServer();
let organization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

function fetchView(zoom, center = MAP_ORIGIN, { reviewer } = organization) {
  return reviewer.client.getBaseMap({ query: { ...getBoundsAround(center, 150), zoom } });
}

async function listFeatures(center?) {
  const { tiles } = await fetchView(18, center);
  const features = tiles.flatMap(([, json]) => JSON.parse(json));
  return [
    ...new Set(features.map(([kindIndex, name]) => `${FEATURE_KINDS[kindIndex]} ${name}`)),
  ].sort();
}

async function listFileNames() {
  return (await organization.assessor.client.listBaseMapFiles()).files.map(file => file.name);
}

it('adds water and other roads, and replaces only the roads of the same area', async () => {
  await importFeatures(organization, 'tl_2024_50023_roads.zip', [ROAD]);
  await importFeatures(organization, 'lakes.geojson', [LAKE]);
  await importFeatures(organization, 'rivers.geojson', [
    createLine({ NAME: 'MAD RIVER' }, [0, -300], [0, 300]),
  ]);
  await importFeatures(organization, 'next_county.geojson', [
    createLine({ NAME: 'Far Rd' }, [9_000, 0], [12_000, 0]),
  ]);
  expect(await listFeatures()).toEqual([
    'local_road Canal St',
    'stream Mad River',
    'water_area Mirror Lake',
  ]);

  const report = await importFeatures(organization, 'centerlines.geojson', [
    createLine(
      { St_Name: 'CANAL', St_PosTyp: 'AVENUE', RoadClass: 'Secondary' },
      [-290, 5],
      [290, 5],
    ),
  ]);
  expect(report).toMatchObject({
    file: { roadCount: 1, roadLengthM: expect.closeTo(580, 0) },
    replacedNames: ['tl_2024_50023_roads.zip'],
  });
  expect((await importFeatures(organization, 'lakes (1).geojson', [LAKE])).replacedNames).toEqual([
    'lakes.geojson',
  ]);
  expect(await listFeatures()).toEqual([
    'major_road Canal Ave',
    'stream Mad River',
    'water_area Mirror Lake',
  ]);
});

it('stores a file once when it is sent twice at the same time', async () => {
  await Promise.all([1, 2].map(() => importFeatures(organization, 'roads.geojson', [ROAD])));
  expect(await listFileNames()).toEqual(['roads.geojson']);
});

it('takes the roads and water of a GeoPackage in State Plane, and counts its other layers', async () => {
  const square = [
    [0, 0],
    [50, 0],
    [50, 50],
    [0, 50],
  ];
  const files = await createGisFiles('GPKG', {
    centerlines: [createLine({ NAME: 'Peña St' }, [0, 0], [90, 0])],
    ponds: [createArea({ NAME: 'Mill Pond' }, ...square)],
    parcels: [createArea({ NAME: 'Lot 7' }, ...square)],
    sites: [createFeature({ NAME: 'Town hall' }, 'Point', [-72.5, 44.2])],
  });
  const { file } = await organization.admin.client.importBaseMapFile({
    query: { fileName: 'Lake County.gpkg' },
    body: new Blob([files['county.gpkg']]),
    timeoutMs: 60_000,
  });
  expect(file).toMatchObject({ roadCount: 1, waterCount: 1, skippedCount: 2 });
  expect(await listFeatures()).toEqual(['local_road Peña St', 'water_area Mill Pond']);
});

it("warns of another county's file", async () => {
  await organization.admin.client.importAddresses({ body: ADDRESS_FILE });
  const importRoad = startM =>
    importFeatures(organization, 'roads.geojson', [
      createLine({}, [startM, -500], [startM + 1_000, 500]),
    ]);
  expect((await importRoad(-500)).isAwayFromAddresses).toBe(false);
  expect((await importRoad(90_000)).isAwayFromAddresses).toBe(true);
});

describe('bad input', () => {
  const toBody = (...features) => createMapUpload('', features).body;
  async function zipShapefileWithout(extension) {
    const files = await createGisFiles('ESRI Shapefile', { roads: [ROAD] });
    return createZip(
      Object.fromEntries(Object.entries(files).filter(([name]) => !name.endsWith(extension))),
    );
  }

  it.each([
    ['points', () => toBody(createFeature({}, 'Point', [-72.5, 44.2])), 'holds points'],
    ['a table', () => ADDRESS_FILE, 'no road lines or water'],
    [
      'parcels',
      () => toBody(createArea({ PIN: '7' }, [0, 0], [9, 0], [9, 9])),
      'neither road lines nor water',
    ],
    [
      'malformed coordinates',
      () => toBody(createFeature({}, 'LineString', [null, [{}, 'x']])),
      'no road lines',
    ],
    [
      'projected coordinates',
      () =>
        toBody(
          createFeature({}, 'LineString', [
            [500_618, 188_954],
            [500_700, 188_900],
          ]),
        ),
      'names no coordinate system',
    ],
    ['a ZIP without its .prj', () => zipShapefileWithout('.prj'), '.prj'],
    ['a ZIP without its .dbf', () => zipShapefileWithout('.dbf'), '.dbf'],
    ['a corrupt archive', () => 'PK\x03\x04 and nothing else', 'damaged'],
  ])('refuses %s, and stores nothing', async (_name, createContent, cause) => {
    await expect(
      organization.admin.client.importBaseMapFile({
        query: { fileName: 'export' },
        body: new Blob([await createContent()]),
        timeoutMs: 60_000,
      }),
    ).rejects.toMatchObject({ code: 'validation_failed', message: expect.stringContaining(cause) });
    expect(await listFileNames()).toEqual([]);
  });
});

describe('a view', () => {
  it("has the organization's own addresses nearby, and its towns from far out", async () => {
    await organization.admin.client.importAddresses({ body: ADDRESS_FILE });
    const addressPoints = [[44.2001, -72.5]];
    expect(await fetchView(11)).toMatchObject({ addressPoints, addressLines: [] });
    await importFeatures(organization, 'roads.geojson', [ROAD]);

    expect(await fetchView(18)).toMatchObject({
      addressPoints,
      addressLines: ['52 Canal St'],
      towns: [],
    });
    expect(await fetchView(11)).toMatchObject({
      addressPoints: [],
      towns: [{ name: 'Orange', lat: 44.2001 }, { name: organization.municipality.name }],
    });
    expect(await fetchView(undefined)).toMatchObject({ tileUrl: null, addressPoints, tiles: [] });
    expect(await fetchView(18, MAP_ORIGIN, await server.createOrganization())).toMatchObject({
      addressPoints: [],
      tiles: [],
    });
  });

  it('has MAP_TILE_URL when it is set', async () => {
    const mapTileUrl = 'https://tiles.example.org/{z}/{x}/{y}.png';
    const tiledServer = await startTestServer({ settings: { mapTileUrl } });
    onTestFinished(tiledServer.close);
    expect((await fetchView(18, MAP_ORIGIN, await tiledServer.createOrganization())).tileUrl).toBe(
      mapTileUrl,
    );
  });
});

it.runIf(hasTestData)(
  'the command imports every public file, and none when one of them is bad',
  async () => {
    const filePaths = readdirSync(getTestDataPath('base-map')).map(name =>
      getTestDataPath(`base-map/${name}`),
    );
    const runImport = (...paths) =>
      runCli(`import-base-map --organization ${organization.id} ${paths.join(' ')}`, {
        DATABASE_URL: server.settings.databaseUrl,
      });
    await expect(
      runImport(filePaths.at(-1), getTestDataPath('address-points/md_baltimore_county.geojson.gz')),
    ).rejects.toThrow(
      /md_baltimore_county.geojson.gz: The file holds points.* Nothing was imported/,
    );
    expect(await listFileNames()).toEqual([]);

    expect((await runImport(...filePaths)).stdout).toMatchInlineSnapshot(`
      "tl_2023_11001_areawater.zip: Imported 141 water features.
      tl_2025_48071_roads.zip: Imported 3,855 roads (1,887 miles).
      vt_washington_county_lakes.geojson.gz: Imported 41 water features.
      vt_washington_county_rivers.geojson.gz: Imported 2 water features.
      vt_washington_county_roads.geojson.gz: Imported 5,595 roads (1,863 miles).
      "
    `);
    expect(await listFeatures({ lat: 44.20084, lng: -72.49227 })).toContain('local_road Onward St');
  },
  120_000,
);
