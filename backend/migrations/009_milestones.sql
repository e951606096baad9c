-- Up Migration

CREATE TABLE awarded_milestones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  awarded_at timestamptz NOT NULL,
  seen boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, key)
);
