// An import adds to the base map. It replaces only an earlier edition of itself, so that water
// never removes roads, lakes never remove rivers, and a second county never removes the first.
import {
  DETAIL_LEVEL,
  encodeTileKey,
  LIMITS,
  splitIntoChunks,
  type BaseMapFile,
  type BaseMapImportReport,
  type BaseMapTile,
} from '@aftermark/domain';
import type { Pool } from 'pg';
import { listAddressPositions } from '../addresses/addressQueries';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { createFieldError } from '../http/httpError';
import { deleteFiles, FILE_COLUMNS, listFiles } from './baseMapQueries';

const TILES_PER_STATEMENT = 50;
/** New roads replace a road file when they reach this much of its area and of its length. */
const MIN_COVERED_FRACTION = 0.8;
const MIN_LENGTH_FRACTION = 0.5;

export interface TiledFile extends Omit<BaseMapFile, 'id' | 'importedAt'> {
  tiles: BaseMapTile[];
}

/** Equal for "tl_2024_50023_roads.zip" and a browser's "tl_2025_50023_roads (1).zip". */
function getEditionKey(fileName: string): string {
  return fileName.toLowerCase().replace(/^tl_\d{4}|( ?\(\d+\))?(\.[a-z]+)+$/g, '');
}

async function insertFile(
  transaction: Queryable,
  organizationId: string,
  file: TiledFile,
): Promise<BaseMapFile> {
  const { rows } = await transaction.query<BaseMapFile>(
    `INSERT INTO base_map_files
       (org_id, name, road_count, named_road_count, road_length_m, water_count, skipped_count, bounds)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING ${FILE_COLUMNS}`,
    [
      organizationId,
      file.name,
      file.roadCount,
      file.namedRoadCount,
      file.roadLengthM,
      file.waterCount,
      file.skippedCount,
      file.bounds,
    ],
  );
  for (const tiles of splitIntoChunks(file.tiles, TILES_PER_STATEMENT)) {
    await transaction.query(
      'INSERT INTO base_map_tiles SELECT $1, * FROM unnest($2::bigint[], $3::text[])',
      [rows[0]!.id, tiles.map(tile => tile[0]), tiles.map(tile => tile[1])],
    );
  }
  return rows[0]!;
}

/** The fraction of the most detailed tiles of `oldFile` in which `newFile` also has features. */
async function getCoveredFraction(
  transaction: Queryable,
  oldFile: BaseMapFile,
  newFile: BaseMapFile,
): Promise<number> {
  const { rows } = await transaction.query<{ fraction: number }>(
    `SELECT count(new_tile.tile_key)::float8 / greatest(count(*), 1) AS fraction
     FROM base_map_tiles AS old_tile LEFT JOIN base_map_tiles AS new_tile
       ON new_tile.file_id = $2 AND new_tile.tile_key = old_tile.tile_key
     WHERE old_tile.file_id = $1 AND old_tile.tile_key >= $3`,
    [oldFile.id, newFile.id, encodeTileKey({ level: DETAIL_LEVEL, column: 0, row: 0 })],
  );
  return rows[0]!.fraction;
}

async function isReplacedBy(
  transaction: Queryable,
  oldFile: BaseMapFile,
  newFile: BaseMapFile,
): Promise<boolean> {
  if (oldFile.roadCount > 0 && newFile.roadCount === 0) return false;
  if (oldFile.waterCount > 0 && newFile.waterCount === 0) return false;
  if (getEditionKey(oldFile.name) === getEditionKey(newFile.name)) return true;
  return (
    oldFile.waterCount === 0 &&
    newFile.roadLengthM >= MIN_LENGTH_FRACTION * oldFile.roadLengthM &&
    (await getCoveredFraction(transaction, oldFile, newFile)) >= MIN_COVERED_FRACTION
  );
}

async function isAwayFromAddresses(
  transaction: Queryable,
  organizationId: string,
  { bounds }: BaseMapFile,
): Promise<boolean> {
  if ((await listAddressPositions(transaction, organizationId, bounds, 32)).length > 0)
    return false;
  const { rowCount } = await transaction.query(
    'SELECT FROM address_sets WHERE org_id = $1 AND point_count > 0',
    [organizationId],
  );
  return rowCount === 1;
}

/** Stores all of `tiledFiles` or none. They do not replace each other. */
export function saveBaseMapFiles(
  pool: Pool,
  organizationId: string,
  tiledFiles: TiledFile[],
): Promise<BaseMapImportReport[]> {
  return runInTransaction(pool, async transaction => {
    // Not the change counter, which submissions wait for.
    await transaction.query(
      "SELECT pg_advisory_xact_lock(hashtextextended('base map ' || $1, 0))",
      [organizationId],
    );
    const oldFiles = new Set(await listFiles(transaction, organizationId));
    const reports: BaseMapImportReport[] = [];
    for (const tiledFile of tiledFiles) {
      const file = await insertFile(transaction, organizationId, tiledFile);
      const replacedNames: string[] = [];
      for (const oldFile of oldFiles) {
        if (!(await isReplacedBy(transaction, oldFile, file))) continue;
        await deleteFiles(transaction, organizationId, [oldFile.id]);
        oldFiles.delete(oldFile);
        replacedNames.push(oldFile.name);
      }
      reports.push({
        file,
        replacedNames,
        isAwayFromAddresses: await isAwayFromAddresses(transaction, organizationId, file),
      });
    }
    if (oldFiles.size + tiledFiles.length > LIMITS.baseMapFiles)
      throw createFieldError(
        'file',
        `A base map has at most ${LIMITS.baseMapFiles} files. Remove one first.`,
      );
    return reports;
  });
}
