-- Full, open and past are not stored: they follow from the joins and the clock.
CREATE TABLE rides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('offer', 'request')),
  -- A bundled place and its centre, never where someone is.
  origin_label text NOT NULL,
  origin_names json NOT NULL,
  origin_lat double precision NOT NULL CHECK (origin_lat BETWEEN -90 AND 90),
  origin_lng double precision NOT NULL CHECK (origin_lng BETWEEN -180 AND 180),
  beach_id uuid NOT NULL REFERENCES beaches,
  depart_at timestamptz(3) NOT NULL,
  seats smallint NOT NULL CHECK (seats BETWEEN 1 AND 6),
  board_space boolean NOT NULL,
  note text CHECK (char_length(note) <= 280),
  cancelled_at timestamptz(3),
  hidden_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON rides (depart_at, id);
CREATE INDEX ON rides (beach_id, depart_at, id);
CREATE INDEX ON rides (owner_id);

CREATE TABLE ride_joins (
  ride_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (ride_id, user_id)
);
CREATE INDEX ON ride_joins (user_id);

-- Who has been told that an offer fits a request of theirs, so that nobody is told twice.
CREATE TABLE ride_tips (
  offer_id uuid NOT NULL REFERENCES rides ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (offer_id, user_id)
);
CREATE INDEX ON ride_tips (user_id);
