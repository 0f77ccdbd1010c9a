ALTER TABLE assessments
  -- NULL only in a draft that has never been submitted.
  ADD COLUMN visited_at timestamptz(3),
  -- No foreign key: the named record may arrive later, or never.
  ADD COLUMN confirmed_same_id uuid,
  ADD COLUMN supersedes_id uuid;

-- The time of the first submission is by the phone's clock, and the time of its receipt was not
-- kept. The last receipt and the first review, both by the server's clock, are its upper bounds.
UPDATE assessments SET visited_at = least(
  (SELECT (event ->> 'at')::timestamptz
   FROM json_array_elements(status_events) WITH ORDINALITY AS events (event, event_index)
   WHERE event ->> 'toStatus' = 'submitted' ORDER BY event_index LIMIT 1),
  (SELECT min((event ->> 'at')::timestamptz)
   FROM json_array_elements(status_events) AS event
   WHERE event ->> 'toStatus' IN ('returned', 'approved')),
  received_at
)
WHERE submitted_at IS NOT NULL;
