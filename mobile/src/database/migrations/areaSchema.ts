export const AREA_SCHEMA = [
  `CREATE TABLE survey_areas (
    id TEXT PRIMARY KEY,
    incident_id TEXT AS (record ->> 'incidentId') STORED,
    record TEXT NOT NULL
  )`,
  `CREATE TABLE visit_requests (
    id TEXT PRIMARY KEY,
    incident_id TEXT AS (record ->> 'incidentId') STORED,
    address_point_id INTEGER AS (record ->> 'addressPointId') STORED,
    record TEXT NOT NULL
  )`,
  'CREATE INDEX visit_requests_by_point ON visit_requests (incident_id, address_point_id)',
];
