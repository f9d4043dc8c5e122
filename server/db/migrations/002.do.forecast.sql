-- Filled at start from server/data/beaches.json.
CREATE TABLE beaches (
  id uuid PRIMARY KEY,
  slug text NOT NULL,
  name_he text NOT NULL,
  name_en text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  region text NOT NULL,
  facing_deg smallint NOT NULL CHECK (facing_deg BETWEEN 0 AND 359)
);

-- A missing quantity is NULL.
CREATE TABLE forecast_hours (
  beach_id uuid NOT NULL REFERENCES beaches,
  time timestamptz(3) NOT NULL CHECK (extract(epoch FROM time) % 3600 = 0),
  wave_height_m numeric(3, 1) CHECK (wave_height_m BETWEEN 0 AND 30),
  wave_period_s smallint CHECK (wave_period_s BETWEEN 0 AND 40),
  wave_dir_deg smallint CHECK (wave_dir_deg BETWEEN 0 AND 359),
  wind_kph smallint CHECK (wind_kph BETWEEN 0 AND 400),
  wind_dir_deg smallint CHECK (wind_dir_deg BETWEEN 0 AND 359),
  air_temp_c smallint CHECK (air_temp_c BETWEEN -30 AND 60),
  water_temp_c smallint CHECK (water_temp_c BETWEEN -2 AND 45),
  fetched_at timestamptz(3) NOT NULL,
  PRIMARY KEY (beach_id, time)
);

-- The last refresh that stored anything. Its number rises by one each time.
CREATE TABLE forecast_refresh (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  number integer NOT NULL,
  source jsonb NOT NULL,
  refreshed_at timestamptz(3) NOT NULL
);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  beach_id uuid NOT NULL REFERENCES beaches,
  PRIMARY KEY (user_id, beach_id)
);
