CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Tells every server process, once the transaction commits.
CREATE FUNCTION publish(topic text, detail text) RETURNS void
LANGUAGE sql AS $$ SELECT pg_notify('events', topic || ' ' || detail) $$;

CREATE DOMAIN e164 AS text CHECK (VALUE ~ '^\+[1-9][0-9]{5,17}$');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
  account_type text NOT NULL CHECK (account_type IN ('personal', 'business')),
  whatsapp e164,
  avatar_id uuid,
  role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'moderator')),
  locale text NOT NULL CHECK (locale IN ('he', 'en')),
  password_hash text,
  notify_by_push boolean NOT NULL DEFAULT true,
  notify_by_email boolean NOT NULL DEFAULT false,
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX users_suspended ON users (id) WHERE suspended_at IS NOT NULL;

-- What people sign in with: at most one email (lower case) and one phone (E.164) each.
CREATE TABLE identifiers (
  auth_subject text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('email', 'phone')),
  verified_at timestamptz(3),
  UNIQUE (user_id, kind)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Set when a one-time code opened it.
  proved_at timestamptz(3),
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- An upload. It is in use for as long as some foreign key refers to it.
CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON media (owner_id);

ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES media ON DELETE SET NULL;
CREATE INDEX ON users (avatar_id) WHERE avatar_id IS NOT NULL;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- The first answer to each Idempotency-Key.
CREATE TABLE stored_answers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  route text NOT NULL,
  key text NOT NULL,
  answer json,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, route, key)
);

CREATE TABLE rate_limits (
  key bytea PRIMARY KEY,
  used integer NOT NULL,
  resets_at timestamptz(3) NOT NULL
);
