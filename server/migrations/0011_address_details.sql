ALTER TABLE address_points
  -- The county's own text, such as 'Mobile Home'; see domain/src/addresses/proposeStructure.ts.
  ADD COLUMN site_type text,
  ADD COLUMN unit_count integer,
  ADD COLUMN parcel_id text,
  -- `migrate` corrects the default of stored points after the last migration.
  ADD COLUMN has_house_number boolean NOT NULL DEFAULT true;
