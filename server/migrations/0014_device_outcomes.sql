ALTER TABLE devices ADD unsent_outcome_count integer NOT NULL DEFAULT 0;
