-- Up Migration

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  walk_id uuid NOT NULL REFERENCES walks ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  file_id uuid NOT NULL UNIQUE,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  thumbhash text NOT NULL,
  exposure jsonb,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, walk_id, client_id)
);
CREATE INDEX photos_walk_index ON photos (walk_id, created_at, id) INCLUDE (user_id);

CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  client_id uuid,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 500),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX comments_photo_index ON comments (photo_id, created_at, id);
CREATE UNIQUE INDEX comments_user_index ON comments (user_id, photo_id, client_id);

-- The file deletion job looks up whether a walk still uses a file.
CREATE INDEX walks_cover_file_index ON walks (cover_file_id) WHERE cover_file_id IS NOT NULL;
