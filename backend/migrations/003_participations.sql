-- Up Migration

-- The host has a confirmed row from the creation of the walk.
CREATE TABLE participations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('requested', 'waitlisted', 'confirmed', 'declined', 'withdrawn')),
  requested_at timestamptz NOT NULL,
  decided_at timestamptz,
  checked_in_at timestamptz,
  -- Orders requests and the waitlist. Set to DEFAULT to move the row to the end.
  queue_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  UNIQUE (walk_id, user_id),
  CHECK (checked_in_at IS NULL OR state = 'confirmed')
);
CREATE INDEX participations_user_index ON participations (user_id, state) INCLUDE (walk_id);
CREATE INDEX participations_member_index ON participations (walk_id) INCLUDE (user_id) WHERE state = 'confirmed';
