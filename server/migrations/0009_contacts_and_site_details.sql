ALTER TABLE assessments
  ADD COLUMN public_assistance_applicant text,
  ADD COLUMN damage_dimensions text,
  ADD COLUMN work_complete_percent integer CHECK (work_complete_percent BETWEEN 0 AND 100),
  ADD COLUMN basement_water_depth_inches integer CHECK (basement_water_depth_inches >= 0),
  ADD COLUMN contact_role text CHECK (contact_role IN ('owner', 'tenant', 'other')),
  ADD COLUMN contact_phone_extension text,
  ADD COLUMN second_contact_name text,
  ADD COLUMN second_contact_role text CHECK (second_contact_role IN ('owner', 'tenant', 'other')),
  ADD COLUMN second_contact_phone text,
  ADD COLUMN second_contact_phone_extension text,
  ADD COLUMN second_contact_email text,
  ADD COLUMN occupants_displaced boolean,
  ADD COLUMN temporary_location text;
