-- The summary reads the visits that are not a property's primary without a second scan.
CREATE INDEX assessments_uncounted_index ON assessments (incident_id) WHERE NOT is_counted;

-- These two find the properties at one county address.
CREATE INDEX assessments_linked_point_index ON assessments (linked_point_id)
  WHERE linked_point_id IS NOT NULL;
CREATE INDEX assessments_whole_building_index ON assessments (incident_id)
  WHERE dwelling_type = 'multi_family' AND unit_key = '';
