/** A cell of level `n` spans 2^-n degrees: about 14 km at the coarsest, 110 m at the finest. */
export const MAP_CELL_LEVELS = [3, 4, 5, 6, 7, 8, 9, 10] as const;

/** Adds the record `row` to its cell at each level, or subtracts it when `sign` is -1. */
function buildCellUpdate(row: 'old' | 'new', sign: 1 | -1): string {
  return `INSERT INTO map_cells
    SELECT ${row}.incident_id, value,
      CAST((${row}.lat + 90) * (1 << value) AS INTEGER),
      CAST((${row}.lng + 180) * (1 << value) AS INTEGER),
      ${row}.is_own, ${sign}, ${sign} * ${row}.lat, ${sign} * ${row}.lng,
      ${sign} * (${row}.designation IS 'affected'), ${sign} * (${row}.designation IS 'minor'),
      ${sign} * (${row}.designation IS 'major'), ${sign} * (${row}.designation IS 'destroyed')
    FROM json_each('[${MAP_CELL_LEVELS}]')
    WHERE ${row}.incident_id IS NOT NULL AND ${row}.lat IS NOT NULL AND ${row}.lng IS NOT NULL
    ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count,
      lat_sum = lat_sum + excluded.lat_sum, lng_sum = lng_sum + excluded.lng_sum,
      affected = affected + excluded.affected, minor = minor + excluded.minor,
      major = major + excluded.major, destroyed = destroyed + excluded.destroyed;`;
}

/** Triggers keep a grid of counts, so the cost of a map view does not grow with the records in it. */
export const MAP_SCHEMA: readonly string[] = [
  `CREATE TABLE map_cells (
     incident_id TEXT NOT NULL,
     level INTEGER NOT NULL,
     row_index INTEGER NOT NULL,
     column_index INTEGER NOT NULL,
     is_own INTEGER NOT NULL,
     record_count INTEGER NOT NULL,
     lat_sum REAL NOT NULL,
     lng_sum REAL NOT NULL,
     affected INTEGER NOT NULL,
     minor INTEGER NOT NULL,
     major INTEGER NOT NULL,
     destroyed INTEGER NOT NULL,
     PRIMARY KEY (incident_id, level, row_index, column_index, is_own)
   ) WITHOUT ROWID`,
  'CREATE INDEX assessments_map_index ON assessments (incident_id, is_own, lat, lng)',
  `CREATE TRIGGER map_cells_insertion AFTER INSERT ON assessments
   BEGIN ${buildCellUpdate('new', 1)} END`,
  `CREATE TRIGGER map_cells_deletion AFTER DELETE ON assessments
   BEGIN ${buildCellUpdate('old', -1)} END`,
  `CREATE TRIGGER map_cells_update AFTER UPDATE ON assessments
   WHEN (old.incident_id, old.is_own, old.lat, old.lng, old.designation)
     IS NOT (new.incident_id, new.is_own, new.lat, new.lng, new.designation)
   BEGIN ${buildCellUpdate('old', -1)} ${buildCellUpdate('new', 1)} END`,
];
