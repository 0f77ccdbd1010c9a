const POSITION_BIT_COUNT = 26;

function buildTileIndex(column: string): string {
  const tileCount = 2 ** POSITION_BIT_COUNT;
  return `min(CAST((${column} + 180) / 360.0 * ${tileCount} AS INTEGER), ${tileCount - 1})`;
}

const INTERLEAVED_TILE_BITS = Array.from(
  { length: POSITION_BIT_COUNT },
  (_, bit) => `((tile_column & ${2 ** bit}) << ${bit}) + ((tile_row & ${2 ** bit}) << ${bit + 1})`,
).join(' + ');

/** Counts and map cells are computed from these indexes alone, without reading or sorting rows. */
export const AGGREGATE_INDEXES: readonly string[] = [
  ...['inserted', 'updated', 'deleted'].map(event => `DROP TRIGGER count_${event}_assessment`),
  ...['insertion', 'update', 'deletion'].map(event => `DROP TRIGGER map_cells_${event}`),
  'DROP TABLE assessment_counts',
  'DROP TABLE map_cells',
  'DROP INDEX assessments_map_index',

  ...[
    `tile_row INTEGER AS (${buildTileIndex('lat')})`,
    `tile_column INTEGER AS (${buildTileIndex('lng')})`,
    // Equal to `getPositionKey`.
    `position_key INTEGER AS (${INTERLEAVED_TILE_BITS})`,
    // Excluded by a reviewer, or superseded by a correction.
    `is_excluded INTEGER AS (
      coalesce(record ->> 'exclusionReason', record ->> 'supersededById') IS NOT NULL
    )`,
    // The primary visit of a counted property, a draft, or a record with unsent changes.
    `is_on_team_map INTEGER AS (
      iif(status = 'draft' OR sync_state <> 'synced', true, coalesce(record ->> 'isCounted', true))
    )`,
  ].map(column => `ALTER TABLE assessments ADD ${column}`),

  `CREATE INDEX assessments_own_counts
    ON assessments (incident_id, status, is_excluded, designation, structure_type) WHERE is_own`,
  `CREATE INDEX assessments_review_counts
    ON assessments (incident_id, status, is_excluded, designation, structure_type, municipality_id)
    WHERE NOT is_summary`,
  `CREATE INDEX assessments_map
    ON assessments (incident_id, designation, position_key, is_on_team_map, is_own, lat, lng)`,
];
