CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  beach_id uuid NOT NULL REFERENCES beaches,
  min_wave_m double precision NOT NULL CHECK (min_wave_m BETWEEN 0 AND 10),
  min_period_s double precision NOT NULL CHECK (min_period_s BETWEEN 0 AND 30),
  max_wind_kph double precision NOT NULL CHECK (max_wind_kph BETWEEN 0 AND 200),
  days smallint[] NOT NULL CHECK (days <@ '{0,1,2,3,4,5,6}' AND cardinality(days) > 0),
  from_hour smallint NOT NULL CHECK (from_hour >= 0),
  to_hour smallint NOT NULL CHECK (to_hour BETWEEN from_hour AND 23),
  active boolean NOT NULL,
  last_sent_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX ON alerts (user_id);

-- The number of the last refresh that every alert has been checked against.
ALTER TABLE forecast_refresh ADD COLUMN alerted_number integer NOT NULL DEFAULT 0;

-- A notice is its kind and its facts. It is put into words when it is read or delivered.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  facts jsonb NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  read boolean NOT NULL DEFAULT false,
  -- Its deliveries have been queued.
  routed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notices (user_id, created_at, id);
CREATE INDEX ON notices (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON notices (created_at) WHERE NOT routed;

-- A token goes with the login that registered it.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_hash bytea NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX ON device_tokens (user_id);
CREATE INDEX ON device_tokens (session_hash);

-- A push, or without a device an email, that is still to be sent.
CREATE TABLE deliveries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  device_token text REFERENCES device_tokens ON DELETE CASCADE,
  tried_at timestamptz(3) NOT NULL DEFAULT '-infinity'
);
CREATE INDEX ON deliveries (tried_at);
CREATE INDEX ON deliveries (notice_id);
CREATE INDEX ON deliveries (device_token);
