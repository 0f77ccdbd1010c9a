-- An imported file of roads or water. Its rows never change, so phones cache them by id.
CREATE TABLE base_map_files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  road_count integer NOT NULL,
  named_road_count integer NOT NULL,
  road_length_m double precision NOT NULL,
  water_count integer NOT NULL,
  skipped_count integer NOT NULL,
  bounds json NOT NULL,
  imported_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX base_map_files_org_index ON base_map_files (org_id);

-- See domain/src/baseMap/tileGrid.ts for the key and the format.
CREATE TABLE base_map_tiles (
  file_id uuid NOT NULL REFERENCES base_map_files ON DELETE CASCADE,
  tile_key bigint NOT NULL,
  features text NOT NULL,
  PRIMARY KEY (file_id, tile_key)
);
