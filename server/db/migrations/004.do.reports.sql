CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  beach_id uuid NOT NULL REFERENCES beaches,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  wave_band text NOT NULL CHECK (wave_band IN ('flat', '0_5', '5_1', '1_15', '15_2', '2plus')),
  crowd text NOT NULL CHECK (crowd IN ('empty', 'few', 'busy', 'packed')),
  wind text NOT NULL CHECK (wind IN ('offshore', 'cross', 'onshore', 'calm')),
  entry text NOT NULL CHECK (entry IN ('easy', 'moderate', 'hard', 'closed')),
  comment text CHECK (char_length(comment) <= 280),
  photo_id uuid REFERENCES media ON DELETE SET NULL,
  -- NULL when the report is not verified on site. The position itself is never stored.
  distance_km numeric(2, 1) CHECK (distance_km BETWEEN 0 AND 3),
  -- The readings that were forecast for its hour, to measure each beach's bias by.
  forecast jsonb,
  hidden_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reports (beach_id, created_at, id);
CREATE INDEX ON reports (author_id, created_at, id);
CREATE INDEX ON reports (photo_id) WHERE photo_id IS NOT NULL;

-- Apart from the reports, so that deleting one does not lift the wait.
CREATE TABLE report_cooldowns (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  beach_id uuid NOT NULL REFERENCES beaches,
  ends_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, beach_id)
);
