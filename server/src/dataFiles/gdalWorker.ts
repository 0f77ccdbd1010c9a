// The child process that runs GDAL, which blocks its thread. GDAL is WebAssembly here: its file
// system holds only the directory in `process.argv[2]`, and all drivers but the named ones are removed.
import { createRequire } from 'node:module';
import path from 'node:path';
import type initGdalJs from 'gdal3.js';
import type { Coordinates } from './dataLayer';

/** GeoJSONSeq is the output format. */
const DRIVER_NAMES = ['ESRI Shapefile', 'GPKG', 'OpenFileGDB', 'XLSX', 'GeoJSONSeq'];
/** Concerns one feature, which then has no geometry. */
const POSITION_ERROR =
  /reproject|outside of projection domain|invalid (latitude|longitude|coordinate)/i;

export interface GdalLayer {
  name: string;
  featureCount: number;
  geometryFields: { type: string; coordinateSystem?: { wkt: string } | null }[];
}

/** An entry of Esri's list of projected coordinate systems. */
export interface ProjectedSystem {
  latestWkid: number;
  name: string;
  description: string;
  deprecated: string;
  extent: { slat: number; nlat: number; llon: number; rlon: number }[];
}

type Gdal = Awaited<ReturnType<typeof initGdalJs>> & {
  Module: {
    ccall(name: string, result: 'number' | null, types: string[], values: string[]): number;
  };
};

const require = createRequire(import.meta.url);
/** gdal3.js rejects for a warning, and resolves after some errors. GDAL's log tells them apart. */
const errorMessages: string[] = [];

async function loadGdal(directory: string): Promise<Gdal> {
  // The library resolves its WebAssembly and data files against the working directory.
  process.chdir(path.dirname(require.resolve('gdal3.js')));
  const library: Gdal = await require('gdal3.js/node')({
    path: '.',
    dest: directory,
    env: { OGR_XLSX_HEADERS: 'DISABLE', OGR_XLSX_FIELD_TYPES: 'STRING' },
    errorHandler(message: string) {
      if (message.startsWith('ERROR') && !POSITION_ERROR.test(message))
        errorMessages[0] ??= message.replace(/^ERROR \d+: /, '');
    },
  });
  const otherNames = Object.keys({ ...library.drivers.raster, ...library.drivers.vector }).filter(
    name => !DRIVER_NAMES.includes(name),
  );
  library.Module.ccall(
    'CPLSetConfigOption',
    null,
    ['string', 'string'],
    ['GDAL_SKIP', otherNames.join()],
  );
  library.Module.ccall('GDALAllRegister', null, [], []);
  const driverCount = library.Module.ccall('OGRGetDriverCount', 'number', [], []);
  if (driverCount !== DRIVER_NAMES.length)
    throw new Error(`Expected ${DRIVER_NAMES.length} vector drivers, found ${driverCount}`);
  return library;
}

const gdal = await loadGdal(process.argv[2]!);
const datasets: Parameters<Gdal['ogr2ogr']>[0][] = [];
const knownSystems = new Set<string>();

/** Paths are relative to the process's directory, which GDAL mounts as /output. */
const commands = {
  async openDataset(
    filePath: string,
    openOptions: string[],
  ): Promise<{ datasetIndex: number; layers: GdalLayer[] }> {
    const dataset = (await gdal.open(`/output/${filePath}`, openOptions)).datasets[0]!;
    const { layers = [] } = (await gdal.ogrinfo(dataset)) as { layers?: GdalLayer[] };
    return { datasetIndex: datasets.push(dataset) - 1, layers };
  },

  /** Writes one GeoJSON feature per line, and returns the path of that file. */
  async convertLayer(datasetIndex: number, options: string[], outputName: string): Promise<string> {
    await gdal
      .ogr2ogr(
        datasets[datasetIndex]!,
        ['-f', 'GeoJSONSeq', '-skipfailures', ...options],
        outputName,
      )
      .catch(error => {
        if (error instanceof Error) throw error;
      });
    if (errorMessages[0]) throw new Error(errorMessages[0]);
    return `${outputName}.geojsonl`;
  },

  async transformCoordinates(coordinates: Coordinates[], crs: string): Promise<Coordinates[]> {
    const options = ['-s_srs', crs, '-t_srs', 'EPSG:4326', '-output_xy'];
    // GDAL skips infinite coordinates, so an error can only mean that `crs` is unknown.
    if (!knownSystems.has(crs)) await gdal.gdaltransform([[Infinity, Infinity]], options);
    if (errorMessages[0]) throw new Error(errorMessages[0]);
    knownSystems.add(crs);
    return gdal.gdaltransform(coordinates, options) as Promise<Coordinates[]>;
  },

  async listProjectedSystems(namePattern: RegExp): Promise<ProjectedSystem[]> {
    const systems: ProjectedSystem[] =
      require('@esri/proj-codes/pe_list_projcs.json').ProjectedCoordinateSystems;
    return systems.filter(system => system.deprecated === 'no' && namePattern.test(system.name));
  },
};
export type GdalCommands = typeof commands;
export type GdalReply = { result: unknown } | { errorMessage: string };

process.on('message', async ([name, ...parameters]: [keyof GdalCommands, ...unknown[]]) => {
  errorMessages.length = 0;
  let reply: GdalReply;
  try {
    reply = { result: await Reflect.apply(commands[name], undefined, parameters) };
  } catch (error) {
    reply = { errorMessage: errorMessages[0] ?? (error as Error).message ?? 'unknown format' };
  }
  process.send!(reply);
});
process.send!({ result: 'ready' });
