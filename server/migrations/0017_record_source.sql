-- NULL in a record that was made on a phone.
ALTER TABLE assessments
  ADD COLUMN source jsonb CHECK (source ->> 'kind' IN ('paper', 'spreadsheet'));
