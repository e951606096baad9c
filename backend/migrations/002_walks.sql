-- Up Migration

CREATE TABLE walks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users,
  -- Chosen by the phone, so that a retried creation finds the row of its first attempt.
  client_id uuid,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'cancelled')),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 2000),
  cover_file_id uuid,
  cover_thumbhash text,
  start_at timestamptz(3),
  end_at timestamptz(3),
  time_zone text NOT NULL,
  capacity integer NOT NULL CHECK (capacity BETWEEN 2 AND 100),
  meeting_lat double precision CHECK (meeting_lat BETWEEN -90 AND 90),
  meeting_lng double precision CHECK (meeting_lng BETWEEN -180 AND 180),
  meeting_address text CHECK (char_length(meeting_address) BETWEEN 1 AND 200),
  meeting_name text NOT NULL DEFAULT '' CHECK (char_length(meeting_name) <= 80),
  meeting_note text NOT NULL DEFAULT '' CHECK (char_length(meeting_note) <= 200),
  route jsonb,
  -- Derived from route, so that lists do not read the full geometry.
  route_outline jsonb NOT NULL DEFAULT '[]',
  route_distance_m integer NOT NULL DEFAULT 0,
  cancellation_note text NOT NULL DEFAULT '' CHECK (char_length(cancellation_note) <= 500),
  source_walk_id uuid REFERENCES walks ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT walks_meeting_point_check CHECK (num_nulls(meeting_lat, meeting_lng, meeting_address) IN (0, 3)),
  CONSTRAINT walks_published_check CHECK (
    status = 'draft' OR (
      num_nulls(start_at, end_at, meeting_lat, route) = 0
      AND end_at - start_at BETWEEN interval '30 minutes' AND interval '12 hours'
    )
  )
);
CREATE INDEX walks_host_index ON walks (host_id, start_at);
CREATE UNIQUE INDEX walks_client_index ON walks (host_id, client_id) WHERE client_id IS NOT NULL;
CREATE INDEX walks_source_index ON walks (source_walk_id) WHERE source_walk_id IS NOT NULL;
-- A radius search reads the upcoming walks of each one-degree cell that it touches.
CREATE INDEX walks_cell_index ON walks (floor(meeting_lat), floor(meeting_lng), start_at, id)
  INCLUDE (meeting_lat, meeting_lng, host_id) WHERE status = 'published';
-- For the reminder sweep.
CREATE INDEX walks_start_index ON walks (start_at) WHERE status = 'published';
