import { ZipArchive } from 'archiver';
import ExcelJS from 'exceljs';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export type FilesByName = Record<string, Buffer | string>;

/** Runs in its own process, because the library defines globals. */
const CONVERSION_SCRIPT = `
  const [directory, ...options] = process.argv.slice(1);
  require('./gdal3.node.js')({ path: '.', dest: directory }).then(async gdal => {
    const { datasets } = await gdal.open('/output/source.vrt');
    await gdal.ogr2ogr(datasets[0], options, 'county');
  });`;

export function createFeature(properties: object, type: string, coordinates: unknown): object {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

/** Writes WGS 84 features with the GDAL `driver`, in Vermont State Plane. The files are named `county.*`. */
export async function createGisFiles(
  driver: string,
  featuresByLayer: Record<string, object[]>,
): Promise<Record<string, Buffer>> {
  const directory = mkdtempSync(path.join(tmpdir(), 'gis-files-'));
  try {
    const layers = Object.entries(featuresByLayer).map(([name, features]) => {
      writeFileSync(
        path.join(directory, `source-${name}.json`),
        JSON.stringify({ type: 'FeatureCollection', name, features }),
      );
      return `<OGRVRTLayer name="${name}"><SrcDataSource>/output/source-${name}.json</SrcDataSource></OGRVRTLayer>`;
    });
    writeFileSync(
      path.join(directory, 'source.vrt'),
      `<OGRVRTDataSource>${layers.join('')}</OGRVRTDataSource>`,
    );
    await promisify(execFile)(
      process.execPath,
      ['-e', CONVERSION_SCRIPT, directory, '-f', driver, '-t_srs', 'EPSG:32145'],
      {
        cwd: path.dirname(createRequire(import.meta.url).resolve('gdal3.js')),
      },
    );
    return Object.fromEntries(
      readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter(name => name.startsWith('county') && statSync(path.join(directory, name)).isFile())
        .map(name => [name, readFileSync(path.join(directory, name))]),
    );
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function createZip(files: FilesByName): Promise<Buffer> {
  const archive = new ZipArchive({ store: true });
  for (const [name, content] of Object.entries(files)) archive.append(content, { name });
  void archive.finalize();
  return buffer(archive);
}

export async function createWorkbook(
  rowsBySheet: Record<string, unknown[][]>,
  { date1904 = false } = {},
): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  workbook.properties.date1904 = date1904;
  for (const [name, rows] of Object.entries(rowsBySheet)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
