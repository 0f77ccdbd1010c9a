export const ADDRESS_SCHEMA: readonly string[] = [
  `CREATE TABLE address_points (
    id INTEGER PRIMARY KEY,
    street TEXT NOT NULL,
    unit TEXT,
    postal_code TEXT,
    municipality_name TEXT,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    structure_value INTEGER,
    position_key INTEGER NOT NULL,
    house_number TEXT,
    name_key TEXT NOT NULL
  )`,
  'CREATE INDEX address_points_by_position ON address_points (position_key)',
  'CREATE INDEX address_points_by_number ON address_points (house_number, name_key)',
  'CREATE INDEX address_points_by_name ON address_points (name_key)',

  // The candidate lookups of the duplicate check.
  ...['street_key', 'cell_key', 'number_key', 'address_point_id'].map(
    column =>
      `CREATE INDEX assessments_by_${column} ON assessments (${column}, incident_id)
      WHERE ${column} IS NOT NULL`,
  ),
  'CREATE INDEX photos_by_sha256 ON photos (sha256)',
];
