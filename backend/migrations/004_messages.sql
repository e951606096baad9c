-- Up Migration

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  sequence_number integer NOT NULL,
  -- NULL once removed. The row stays, so that neither its sequence_number nor its client_id is used again.
  body text CHECK (char_length(body) BETWEEN 1 AND 2000),
  sent_at timestamptz NOT NULL,
  UNIQUE (walk_id, sequence_number),
  UNIQUE (walk_id, user_id, client_id)
);

CREATE TABLE chat_read_positions (
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  sequence_number integer NOT NULL,
  PRIMARY KEY (walk_id, user_id)
);
CREATE INDEX chat_read_positions_user_index ON chat_read_positions (user_id);
