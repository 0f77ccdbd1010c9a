import {
  createMunicipalityResolver,
  loadMapContent,
  locateTowns,
  TOWN_SAMPLE_SIZE,
  type BaseMapFile,
  type BaseMapTile,
  type MapContent,
  type MapTown,
  type StoredTile,
  type TownSample,
} from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { MapAddressPoint, MapViewport } from '../types/map';
import { listAddressPositions } from './addressRepository';
import { listMunicipalities } from './referenceRepository';
import { readState } from './stateRepository';

interface FileDownload {
  id: string;
  lastTileKey: number;
  isComplete: 0 | 1;
}

export function listFileDownloads(reader: SqlReader): Promise<FileDownload[]> {
  return reader.queryRows(
    'SELECT id, last_tile_key AS lastTileKey, is_complete AS isComplete FROM base_map_files',
  );
}

/** Stores a page together with its last key, so that an interrupted download resumes after it. */
export async function saveTilePage(
  transaction: Transaction,
  file: BaseMapFile,
  { tiles, hasMore }: { tiles: BaseMapTile[]; hasMore: boolean },
): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO base_map_tiles SELECT value ->> 0, ?, value ->> 1 FROM json_each(?)',
    [file.id, JSON.stringify(tiles)],
  );
  await transaction.execute('INSERT OR REPLACE INTO base_map_files VALUES (?, ?, ?, ?)', [
    file.id,
    Number(file.roadCount > 0),
    tiles.at(-1)?.[0] ?? 0,
    Number(!hasMore),
  ]);
  if (!hasMore) transaction.markChanged('BaseMap');
}

export async function deleteFiles(transaction: Transaction, fileIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(fileIds)];
  await transaction.execute(
    `DELETE FROM base_map_tiles WHERE file_id IN ${JSON_VALUES}`,
    parameters,
  );
  await transaction.execute(`DELETE FROM base_map_files WHERE id IN ${JSON_VALUES}`, parameters);
  transaction.markChanged('BaseMap');
}

/** A partly downloaded file is left out, because its missing tiles would look like empty land. */
function listTiles(reader: SqlReader, tileKeys: number[]): Promise<StoredTile[]> {
  return reader.queryRows(
    `SELECT tile_key AS tileKey, features, has_roads AS hasRoads
    FROM base_map_tiles CROSS JOIN base_map_files ON id = file_id
    WHERE tile_key IN ${JSON_VALUES} AND is_complete`,
    [JSON.stringify(tileKeys)],
  );
}

export function readMapContent(
  reader: SqlReader,
  { bounds, metersPerPoint }: MapViewport,
): Promise<Omit<MapContent<MapAddressPoint>, 'towns'>> {
  return loadMapContent(
    {
      listTiles: tileKeys => listTiles(reader, tileKeys),
      listAddresses: cellsPerSide => listAddressPositions(reader, bounds, cellsPerSide),
    },
    bounds,
    metersPerPoint,
  );
}

export async function listTowns(reader: SqlReader): Promise<MapTown[]> {
  const { totalCount = 0, mappings = [] } = (await readState(reader, 'addressDownload')) ?? {};
  const idInterval = Math.floor(totalCount / TOWN_SAMPLE_SIZE) + 1;
  const samples = await reader.queryRows<TownSample>(
    `SELECT municipality_name AS municipalityName, lat, lng FROM address_points WHERE id IN (
      SELECT id FROM address_points INDEXED BY address_points_by_position WHERE id % ${idInterval} = 0
    )`,
  );
  const municipalities = await listMunicipalities(reader);
  return locateTowns(samples, municipalities, createMunicipalityResolver(municipalities, mappings));
}
