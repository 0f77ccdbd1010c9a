export const BASE_MAP_SCHEMA: readonly string[] = [
  `CREATE TABLE base_map_files (
    id TEXT PRIMARY KEY,
    has_roads INTEGER NOT NULL,
    last_tile_key INTEGER NOT NULL,
    is_complete INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TABLE base_map_tiles (
    tile_key INTEGER NOT NULL,
    file_id TEXT NOT NULL,
    features TEXT NOT NULL,
    PRIMARY KEY (tile_key, file_id)
  )`,
];
