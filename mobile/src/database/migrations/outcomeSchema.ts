export const OUTCOME_SCHEMA: readonly string[] = [
  `CREATE TABLE address_outcomes (
    id TEXT PRIMARY KEY,
    incident_id TEXT NOT NULL,
    address_point_id INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    recorded_at TEXT NOT NULL,
    note TEXT,
    seen_request_ids TEXT NOT NULL,
    user_id TEXT NOT NULL,
    user_name TEXT NOT NULL,
    -- An own outcome is kept after Undo, because a restored server may lack the retraction.
    is_retracted INTEGER NOT NULL DEFAULT 0,
    -- 'pending', 'synced' or 'refused'; NULL for a teammate's outcome.
    sync_state TEXT,
    -- A teammate's outcome that the complete pull after a restore has yet to deliver.
    is_unconfirmed INTEGER NOT NULL DEFAULT 0,
    -- Names the address in a refusal, when its point is gone.
    address TEXT,
    refusal_message TEXT
  )`,
  'CREATE INDEX address_outcomes_by_point ON address_outcomes (address_point_id)',
  `CREATE INDEX address_outcomes_own ON address_outcomes (sync_state)
    WHERE sync_state IS NOT NULL`,
  'CREATE INDEX address_outcomes_unconfirmed ON address_outcomes (incident_id) WHERE is_unconfirmed',
  'CREATE TABLE outcome_cursors (incident_id TEXT PRIMARY KEY, cursor TEXT NOT NULL) WITHOUT ROWID',
];
