import { LIMITS } from '@aftermark/domain';
import Sqlite from 'better-sqlite3';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createFeature,
  createGisFiles,
  createWorkbook,
  createZip,
} from '../../../test/support/data/gisFiles';
import { selectLayer, type DataFileOptions } from './dataLayer';
import { GdalProcess } from './GdalProcess';
import { readDataFile } from './readDataFile';

const POINT = createFeature({ ADDRESS: '31 Peña St' }, 'Point', [-72.49226, 44.20083]);
const ROAD = createFeature({ NAME: 'Peña St' }, 'LineString', [
  [-72.5, 44.2],
  [-72.4, 44.3],
]);
const EXPECTED_ROW = {
  headers: ['ADDRESS'],
  cells: ['31 Peña St'],
  rowNumber: 1,
  geometry: {
    type: 'Point',
    coordinates: [expect.closeTo(-72.49226, 5), expect.closeTo(44.20083, 5)],
  },
};
const [shapefile, geoPackage, geodatabase] = await Promise.all([
  createGisFiles('ESRI Shapefile', { sites: [POINT] }),
  createGisFiles('GPKG', { sites: [POINT], roads: [ROAD] }).then(files => files['county.gpkg']),
  createGisFiles('OpenFileGDB', { sites: [POINT], roads: [ROAD] }),
]);

function readRows(content: Buffer | string, options: DataFileOptions & { layer?: string } = {}) {
  return readDataFile(Readable.from([Buffer.from(content)]), options, ({ layers }) =>
    Readable.from(selectLayer(layers, options.layer).readRows()).toArray(),
  );
}

function zipShapefileWithout(extension: string) {
  return createZip(
    Object.fromEntries(Object.entries(shapefile).filter(([name]) => !name.endsWith(extension))),
  );
}

function formatProjectedGeoJson(name: string, coordinates = [500618.6, 188954.9]) {
  return JSON.stringify({
    crs: { type: 'name', properties: { name } },
    features: [{ ...POINT, geometry: { type: 'Point', coordinates } }],
  });
}

describe.concurrent('formats', () => {
  it.each([
    [
      'a zipped shapefile, whose .prj overrules the option',
      () => createZip({ ...shapefile, 'fields.csv': 'a,b' }),
      { crs: 'EPSG:3857' },
    ],
    [
      'a shapefile without a .prj, in the chosen system',
      () => zipShapefileWithout('.prj'),
      { crs: 'EPSG:32145', encoding: 'windows-1252' },
    ],
    ['a GeoPackage', () => geoPackage, { layer: 'SITES' }],
    ['a zipped geodatabase', () => createZip(geodatabase), { layer: 'sites' }],
    ['GeoJSON with a crs member', () => formatProjectedGeoJson('urn:ogc:def:crs:EPSG::32145'), {}],
    [
      'zipped GeoJSON',
      () =>
        createZip({ 'a/sites.geojson': JSON.stringify(POINT), '__MACOSX/a/._sites.geojson': '' }),
      {},
    ],
  ])('reads %s', async (_name, createFile, options) => {
    expect(await readRows(await createFile(), options)).toEqual([EXPECTED_ROW]);
  });

  it('lists the layers, and removes its temporary files', async () => {
    const directory = await readDataFile(Readable.from([geoPackage]), {}, ({ layers, gdal }) => {
      expect(layers).toMatchObject([
        { name: 'sites', geometryType: 'point', rowCount: 1 },
        { name: 'roads', geometryType: 'line', rowCount: 1 },
      ]);
      expect(() => selectLayer(layers)).toThrow('Choose one of: sites, roads.');
      return gdal.getDirectory();
    });
    expect(existsSync(directory)).toBe(false);
  });

  it.each([false, true])('reads the dates of a workbook with date1904=%s', async date1904 => {
    const cells = [new Date('2024-02-29'), 45_487];
    const workbook = await createWorkbook({ Visits: [['Date', 'Loss'], cells] }, { date1904 });
    expect(await readRows(workbook)).toMatchObject([{ cells: ['2024/02/29', '45487'] }]);
  });

  it("reads a worksheet as text below its header, with Excel's row numbers", async () => {
    const workbook = await createWorkbook({
      Sites: [
        [],
        ['County sites'],
        [],
        ['Address', 'ZIP', 'Visited'],
        ['31 Peña St', 5641, new Date('2024-07-11')],
        [],
        [null, 7.5],
      ],
      Sheet2: [],
    });
    const headers = ['Address', 'ZIP', 'Visited'];
    expect(await readRows(workbook)).toEqual([
      { headers, cells: ['31 Peña St', '5641', '2024/07/11'], rowNumber: 5 },
      { headers, cells: ['', '', ''], rowNumber: 6 },
      { headers, cells: ['', '7.5', ''], rowNumber: 7 },
    ]);
  });

  it("keeps a shapefile's feature whose position cannot be converted", async () => {
    const shapes = Buffer.from(shapefile['county.shp']);
    shapes.writeDoubleLE(-Number.MAX_VALUE, 112);
    expect(await readRows(await createZip({ ...shapefile, 'county.shp': shapes }))).toEqual([
      { ...EXPECTED_ROW, geometry: null },
    ]);
  });

  it('gives no position for a coordinate beyond every system', async () => {
    const [row] = await readRows(formatProjectedGeoJson('EPSG:102100', [1e30, 1e30]));
    expect(row.geometry.coordinates).toEqual([NaN, NaN]);
  });
});

describe.concurrent('bad input', () => {
  async function editZip(editBytes: (bytes: Buffer) => unknown) {
    const bytes = await createZip({ 'aa/sites.csv': 'address\n31 Oak St' });
    editBytes(bytes);
    return bytes;
  }
  function declareLargeEntry(bytes: Buffer) {
    const headerOffset = bytes.indexOf('PK\x01\x02');
    bytes.writeUInt16LE(8, headerOffset + 10);
    bytes.writeUInt32LE(LIMITS.unpackedArchiveBytes + 1, headerOffset + 24);
  }

  it.each([
    [/lacks county\.dbf/, () => zipShapefileWithout('.dbf')],
    [/lacks a readable county\.prj/, () => zipShapefileWithout('.prj')],
    [/one part of a shapefile/, () => shapefile['county.shp']],
    [/damaged or incomplete/, async () => (await createZip(shapefile)).subarray(0, 300)],
    [/damaged or incomplete/, () => geoPackage.subarray(0, 5_000)],
    [
      /damaged or incomplete/,
      () => createZip({ ...shapefile, 'county.dbf': shapefile['county.dbf'].subarray(0, -40) }),
    ],
    [
      /not valid utf-8/,
      () =>
        createZip({
          ...shapefile,
          'county.dbf': Buffer.from(shapefile['county.dbf']).fill(0, 29, 30),
        }),
    ],
    [/wrong checksum/, () => editZip(bytes => bytes.write('32', bytes.indexOf('31 Oak')))],
    [/invalid relative path/, () => editZip(bytes => bytes.write('..', bytes.lastIndexOf('aa/')))],
    [/unpacks to more than 2 GB/, () => editZip(declareLargeEntry)],
    [/holds no shapefile/, () => createZip({ 'sites.vrt': '<OGRVRTDataSource/>' })],
    [/not a known coordinate system/, () => formatProjectedGeoJson('EPSG:99999')],
    [/not a known coordinate system/, () => formatProjectedGeoJson('other/file.prj')],
  ])('refuses a file with %s', async (message, createFile) => {
    await expect(readRows(await createFile())).rejects.toMatchObject({
      name: 'DataFileError',
      message: expect.stringMatching(message),
    });
  });
});

describe('the child process', () => {
  async function startGdal(files: Record<string, Buffer | string>) {
    const gdal = new GdalProcess();
    onTestFinished(() => gdal.close());
    for (const [name, content] of Object.entries(files))
      writeFileSync(path.join(await gdal.getDirectory(), name), content);
    return gdal;
  }

  it('has no driver for a format that names other files', async () => {
    const gdal = await startGdal({
      'other.gpkg': geoPackage,
      'sites.shp':
        '<OGRVRTDataSource><OGRVRTLayer name="sites"><SrcDataSource>/output/other.gpkg</SrcDataSource></OGRVRTLayer></OGRVRTDataSource>',
    });
    await expect(gdal.runCommand('openDataset', 'sites.shp', [])).rejects.toThrow('damaged');
  });

  it('is stopped at the time limit', async () => {
    const database = new Sqlite(geoPackage);
    database.exec(`CREATE VIEW endless AS WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers) SELECT n FROM numbers;
      INSERT INTO gpkg_contents (table_name, data_type) VALUES ('endless', 'attributes')`);
    const gdal = await startGdal({ 'endless.gpkg': database.serialize() });
    const limit = vi.spyOn(LIMITS, 'fileOpeningSeconds', 'get').mockReturnValue(1);
    onTestFinished(() => limit.mockRestore());
    await expect(gdal.runCommand('openDataset', 'endless.gpkg', [])).rejects.toThrow(
      'took more than',
    );
  });
});
