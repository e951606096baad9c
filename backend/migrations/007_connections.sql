-- Up Migration

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- Each block in both directions, for the rules that apply to both people.
CREATE VIEW block_pairs AS
  SELECT blocker_id AS user_id, blocked_id AS other_user_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

CREATE TABLE invitations (
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  invitee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (walk_id, invitee_id)
);
CREATE INDEX invitations_inviter_index ON invitations (inviter_id, created_at);
CREATE INDEX invitations_invitee_index ON invitations (invitee_id);
