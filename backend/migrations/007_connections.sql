-- Up Migration

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_index ON blocks (blocked_id, blocker_id);

-- Each block in both directions, for the rules that apply to both people.
CREATE VIEW block_pairs AS
  SELECT blocker_id AS user_id, blocked_id AS other_user_id FROM blocks
  UNION ALL
  SELECT blocked_id, blocker_id FROM blocks;

-- One row per inviter, so that nobody learns whom the other members invited.
CREATE TABLE invitations (
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  invitee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (walk_id, invitee_id, inviter_id)
);
CREATE INDEX invitations_inviter_index ON invitations (inviter_id, created_at);
CREATE INDEX invitations_invitee_index ON invitations (invitee_id);

-- target_id has no foreign key and content is a copy, so that a report outlives an edit or a deletion of its target.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('user', 'walk', 'message', 'photo', 'comment')),
  target_id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  content text NOT NULL,
  image_file_id uuid,
  reason text NOT NULL,
  details text NOT NULL CHECK (char_length(details) <= 500),
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX reports_reporter_index ON reports (reporter_id, created_at);
CREATE INDEX reports_open_index ON reports (target_id) WHERE resolved_at IS NULL;
