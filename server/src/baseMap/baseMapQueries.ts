import {
  createMunicipalityResolver,
  locateTowns,
  TOWN_SAMPLE_SIZE,
  type BaseMapFile,
  type BaseMapTile,
  type MapTown,
  type StoredTile,
  type TownSample,
} from '@aftermark/domain';
import { listMappings } from '../addresses/municipalityNameQueries';
import type { Queryable } from '../database/pool';
import { listMunicipalities } from '../municipalities/municipalityQueries';

/** About 80 KB compressed, which a weak connection transfers within the request timeout. */
const TILE_PAGE_BYTES = 200_000;
const MAX_TILES_PER_PAGE = 1_000;

export const FILE_COLUMNS = `id, name, road_count AS "roadCount", named_road_count AS "namedRoadCount",
  road_length_m AS "roadLengthM", water_count AS "waterCount", skipped_count AS "skippedCount",
  bounds, imported_at AS "importedAt"`;

/** Roads come first, so that phones download them first. */
export async function listFiles(
  database: Queryable,
  organizationId: string,
): Promise<BaseMapFile[]> {
  const { rows } = await database.query<BaseMapFile>(
    `SELECT ${FILE_COLUMNS} FROM base_map_files WHERE org_id = $1 ORDER BY road_count = 0, name`,
    [organizationId],
  );
  return rows;
}

/** Returns the number of deleted files. */
export async function deleteFiles(
  database: Queryable,
  organizationId: string,
  fileIds: string[],
): Promise<number> {
  const { rowCount } = await database.query(
    'DELETE FROM base_map_files WHERE org_id = $1 AND id = ANY($2)',
    [organizationId, fileIds],
  );
  return rowCount!;
}

/** Returns `null` when the organization has no file `fileId`. */
export async function readTilePage(
  database: Queryable,
  organizationId: string,
  fileId: string,
  afterKey: number,
): Promise<{ tiles: BaseMapTile[]; hasMore: boolean } | null> {
  const { rows } = await database.query<{ tiles: BaseMapTile[]; lastKey: number }>(
    `SELECT (SELECT max(tile_key) FROM base_map_tiles WHERE file_id = id) AS "lastKey",
       to_json(ARRAY(
         SELECT json_build_array(tile_key, features) FROM (
           SELECT tile_key, features,
             sum(octet_length(features)) OVER (ORDER BY tile_key) - octet_length(features) AS byte_offset
           FROM base_map_tiles WHERE file_id = id AND tile_key > $3 ORDER BY tile_key LIMIT $4
         ) AS tile WHERE byte_offset < $5 ORDER BY tile_key
       )) AS tiles
     FROM base_map_files WHERE org_id = $1 AND id = $2`,
    [organizationId, fileId, afterKey, MAX_TILES_PER_PAGE, TILE_PAGE_BYTES],
  );
  if (!rows[0]) return null;
  const { tiles, lastKey } = rows[0];
  return { tiles, hasMore: (tiles.at(-1)?.[0] ?? lastKey) < lastKey };
}

export async function listTiles(
  database: Queryable,
  organizationId: string,
  tileKeys: number[],
): Promise<StoredTile[]> {
  const { rows } = await database.query<StoredTile>(
    `SELECT tile_key AS "tileKey", features, road_count > 0 AS "hasRoads"
     FROM base_map_files JOIN base_map_tiles ON file_id = id
     WHERE org_id = $1 AND tile_key = ANY($2) ORDER BY tile_key, name`,
    [organizationId, tileKeys],
  );
  return rows;
}

export async function listTowns(database: Queryable, organizationId: string): Promise<MapTown[]> {
  const { rows: samples } = await database.query<TownSample>(
    `SELECT municipality_name AS "municipalityName", lat, lng FROM address_points
     WHERE org_id = $1 AND id = ANY(ARRAY(
       SELECT id FROM address_points
       WHERE org_id = $1 AND id % (SELECT point_count / $2 + 1 FROM address_sets WHERE org_id = $1) = 0
     ))`,
    [organizationId, TOWN_SAMPLE_SIZE],
  );
  const municipalities = await listMunicipalities(database, organizationId);
  const mappings = await listMappings(database, organizationId);
  return locateTowns(samples, municipalities, createMunicipalityResolver(municipalities, mappings));
}
