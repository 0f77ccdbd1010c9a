-- Domain code derives both columns, and `migrate` fills them after the migrations.
ALTER TABLE assessments ADD COLUMN search_text text;
ALTER TABLE municipalities ADD COLUMN search_text text;

-- "DeKalb" finds "De Kalb".
CREATE INDEX places_unspaced_name_index ON places (replace(name_key, ' ', '') text_pattern_ops);
CREATE INDEX places_unspaced_county_index ON places (replace(county_key, ' ', '') text_pattern_ops);
