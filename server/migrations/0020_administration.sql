ALTER TABLE mail_outbox ADD COLUMN failure_reason text;

-- A used link leaves a receipt under the same hash, by which a repeated submission is recognized.
ALTER TABLE one_time_tokens
  DROP CONSTRAINT one_time_tokens_purpose_check,
  ADD CONSTRAINT one_time_tokens_purpose_check CHECK (purpose IN (
    'invitation', 'invitation_receipt', 'password_reset', 'password_reset_receipt',
    'organization_choice', 'authorization_code'
  ));

-- Who last changed each field of an incident, a municipality or a member.
CREATE TABLE field_editors (
  org_id uuid NOT NULL REFERENCES organizations,
  entity_id uuid NOT NULL,
  field_name text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (org_id, entity_id, field_name)
);
