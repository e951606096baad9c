-- Up Migration

-- In all tables, a time that a page cursor holds is timestamptz(3), because a JavaScript Date has milliseconds.

-- Reduces texts to lower-case words without accents or punctuation, each preceded by a space. The ICU collation makes
-- letter case and character classes independent of the database's locale.
CREATE FUNCTION to_search_text(VARIADIC texts text[]) RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
DECLARE
  result text COLLATE "und-x-icu" := normalize(array_to_string(texts, ' '), NFKD);
BEGIN
  result := regexp_replace(lower(result), '[\u0300-\u036f''‘’ʻʼ`]', '', 'g');
  result := translate(result, 'ðđħıłø', 'ddhilo');
  result := replace(replace(replace(replace(result, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');
  RETURN ' ' || trim(regexp_replace(result, '[^[:alnum:]]+', ' ', 'g'));
END $$;

CREATE FUNCTION get_medium_tags(medium text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE medium WHEN 'film' THEN ARRAY['Film'] WHEN 'digital' THEN ARRAY['Digital']
    WHEN 'both' THEN ARRAY['Film', 'Digital'] END;

-- A deleted account keeps its row, without personal data, so that its messages and ended walks keep an author.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  bio text NOT NULL DEFAULT '' CHECK (char_length(bio) <= 160),
  avatar_file_id uuid UNIQUE,
  medium text CHECK (medium IN ('film', 'digital', 'both')),
  camera_brands text[] NOT NULL DEFAULT '{}' CHECK (cardinality(camera_brands) <= 5),
  subjects text[] NOT NULL DEFAULT '{}' CHECK (cardinality(subjects) <= 8),
  favorite_stocks text[] NOT NULL DEFAULT '{}' CHECK (cardinality(favorite_stocks) <= 5),
  -- Generated, so that no edit, moderation or deletion of a profile can leave its old text searchable.
  search_name text COLLATE "C" GENERATED ALWAYS AS (to_search_text(display_name)) STORED,
  search_flair text COLLATE "C" GENERATED ALWAYS AS (
    to_search_text(VARIADIC get_medium_tags(medium) || camera_brands || subjects || favorite_stocks)
  ) STORED,
  is_email_notification_enabled boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX users_suspended_index ON users (id) WHERE suspended_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL,
  code_hmac text NOT NULL,
  ip_address text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0 CHECK (attempt_count <= 5),
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX sign_in_codes_email_index ON sign_in_codes (email, id);
CREATE INDEX sign_in_codes_created_index ON sign_in_codes (created_at);
