ALTER TABLE incidents ADD UNIQUE (id, org_id);
ALTER TABLE municipalities ADD UNIQUE (id, org_id);
ALTER TABLE users ADD UNIQUE (id, org_id);

-- A key that includes org_id also keeps the reference within the organization. confirmed_same_id,
-- confirmed_separate_ids and address_point_id have none: their targets may arrive later, or go.
ALTER TABLE assessments
  ADD FOREIGN KEY (incident_id, org_id) REFERENCES incidents (id, org_id),
  ADD FOREIGN KEY (municipality_id, org_id) REFERENCES municipalities (id, org_id),
  ADD FOREIGN KEY (assessor_id, org_id) REFERENCES users (id, org_id),
  ADD FOREIGN KEY (reviewer_id, org_id) REFERENCES users (id, org_id),
  ADD FOREIGN KEY (duplicate_of_id) REFERENCES assessments,
  ADD FOREIGN KEY (supersedes_id) REFERENCES assessments,

  ADD CHECK (status = ANY ('{draft,submitted,returned,approved}')),
  ADD CHECK (designation = ANY ('{affected,minor,major,destroyed}')),
  ADD CHECK (structure_type = ANY ('{residential,public_infrastructure,business,agricultural}')),
  ADD CHECK (dwelling_type = ANY ('{single_family,multi_family,manufactured,outbuilding}')),
  ADD CHECK (public_assistance_category = ANY ('{A,B,C,D,E,F,G}')),
  ADD CHECK (location_source = ANY ('{gps,pin,address_point,municipality_center}')),
  ADD CHECK (loss_source = ANY ('{entered,computed}')),
  ADD CHECK (insured = ANY ('{yes,no,unknown}')),
  ADD CHECK (flood_insured = ANY ('{yes,no,unknown}')),
  ADD CHECK (exclusion_reason = ANY ('{practice,no_damage,wrong_incident}')),

  ADD CHECK (lat BETWEEN -90 AND 90),
  ADD CHECK (lng BETWEEN -180 AND 180),
  ADD CHECK (damage_percent BETWEEN 0 AND 100),
  ADD CONSTRAINT assessments_amounts_check
    CHECK (least(estimated_loss, structure_value, contents_value, water_depth_inches) >= 0),
  ADD CHECK (dwelling_unit_count > 0),
  ADD CHECK (version > 0),

  ADD CONSTRAINT assessments_submission_check CHECK (
    CASE WHEN status = 'draft' THEN NOT is_counted
    ELSE NOT is_deleted
      AND num_nulls(street, municipality_id, lat, lng, structure_type, designation, submitted_at) = 0
    END
  );
