import {
  formatInteger,
  getDistanceM,
  isWaterKind,
  LIMITS,
  type BaseMapImportReport,
} from '@aftermark/domain';
import type { SourceFeature } from '@aftermark/domain/cutTiles';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';
import type { Pool } from 'pg';
import { createPacer } from '../dataFiles/createPacer';
import { DataFileError } from '../dataFiles/DataFileError';
import type { DataLayer } from '../dataFiles/dataLayer';
import { readDataFile } from '../dataFiles/readDataFile';
import { readMapFeatures, type FeatureSkipReason } from './readMapFeatures';
import { saveBaseMapFiles, type TiledFile } from './saveBaseMapFiles';
import { TilingProcess } from './TilingProcess';

/** A file that begins with this many points or bare rows is an address list. */
const MAX_LEADING_POINT_COUNT = 5_000;

const REFUSALS: Record<FeatureSkipReason, string> = {
  point:
    'The file holds points, not road lines or water. Address points are imported as addresses.',
  no_geometry: 'The file holds no road lines or water.',
  projected:
    'The coordinates are in feet or meters, and the file names no coordinate system. Choose the system that it was exported in.',
  other_theme:
    'The file holds neither road lines nor water. If its areas are lakes or rivers, put "water" in its name.',
};

const limitTiling = pLimit(2);

export type BaseMapSource = { filePath: string } | { name: string; bytes: AsyncIterable<Buffer> };

/** Adds one row's `features` to the figures of `file`, and returns the number of their vertices. */
function countFeatures(file: TiledFile, features: SourceFeature[]): number {
  const { bounds } = file;
  const isRoad = !isWaterKind(features[0]!.kind);
  file[isRoad ? 'roadCount' : 'waterCount']++;
  if (isRoad && features[0]!.name !== '') file.namedRoadCount++;
  let vertexCount = 0;
  for (const part of features.flatMap(feature => feature.parts)) {
    const positions = part.map(([lng, lat]) => ({ lat, lng }));
    positions.forEach((position, index) => {
      bounds.south = Math.min(bounds.south, position.lat);
      bounds.north = Math.max(bounds.north, position.lat);
      bounds.west = Math.min(bounds.west, position.lng);
      bounds.east = Math.max(bounds.east, position.lng);
      if (isRoad && index > 0) file.roadLengthM += getDistanceM(positions[index - 1]!, position);
    });
    vertexCount += part.length;
  }
  return vertexCount;
}

async function tileLayers(name: string, layers: DataLayer[]): Promise<TiledFile> {
  const file: TiledFile = {
    name,
    roadCount: 0,
    namedRoadCount: 0,
    roadLengthM: 0,
    waterCount: 0,
    skippedCount: 0,
    bounds: { south: 90, west: 180, north: -90, east: -180 },
    tiles: [],
  };
  let skipReason: FeatureSkipReason | undefined;
  let vertexCount = 0;
  let tiling: TilingProcess | undefined;
  try {
    for (const layer of layers) {
      if (layer.geometryType === 'point') {
        file.skippedCount += layer.rowCount ?? 0;
        continue;
      }
      for await (const result of readMapFeatures(layer, name)) {
        if (typeof result === 'string') {
          if (!skipReason || skipReason === 'no_geometry') skipReason = result;
          const isList = !tiling && skipReason !== 'other_theme';
          if (++file.skippedCount > MAX_LEADING_POINT_COUNT && isList) break;
          continue;
        }
        vertexCount += countFeatures(file, result);
        if (vertexCount > LIMITS.baseMapFileVertices)
          throw new DataFileError(
            `The file has more than ${formatInteger(LIMITS.baseMapFileVertices)} vertices. Import one county at a time.`,
          );
        await (tiling ??= new TilingProcess()).writeFeatures(result);
      }
    }
    if (!tiling)
      throw new DataFileError(
        REFUSALS[skipReason ?? 'point'],
        skipReason === 'projected' ? ['crs'] : [],
      );
    return { ...file, tiles: await limitTiling(() => tiling!.readTiles()) };
  } finally {
    tiling?.close();
  }
}

/**
 * Imports all of `sources` or none. `crs` applies to those that name no coordinate system.
 * Rejects with a `DataFileError` that names the file.
 */
export async function importBaseMapFiles(
  pool: Pool,
  organizationId: string,
  sources: BaseMapSource[],
  crs?: string,
): Promise<BaseMapImportReport[]> {
  const options = { crs, yieldToRequests: createPacer(pool, 0) };
  const tiledFiles: TiledFile[] = [];
  for (const source of sources) {
    const { name, bytes } =
      'bytes' in source
        ? source
        : { name: path.basename(source.filePath), bytes: createReadStream(source.filePath) };
    try {
      tiledFiles.push(await readDataFile(bytes, options, ({ layers }) => tileLayers(name, layers)));
    } catch (error) {
      if (!(error instanceof DataFileError)) throw error;
      throw new DataFileError(`${name}: ${error.message}`, error.optionNames);
    }
  }
  return saveBaseMapFiles(pool, organizationId, tiledFiles);
}
