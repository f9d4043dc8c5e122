CREATE TABLE businesses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  published boolean NOT NULL DEFAULT false,
  -- These three are NULL while the address does not resolve.
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  area_names json,
  hidden_at timestamptz(3),
  name text CHECK (char_length(name) <= 60),
  type text CHECK (type IN ('school', 'shop', 'rental', 'club')),
  address text CHECK (char_length(address) <= 200),
  phone text,
  whatsapp e164,
  description text NOT NULL DEFAULT '' CHECK (char_length(description) <= 1000),
  hours text NOT NULL DEFAULT '' CHECK (char_length(hours) <= 300),
  logo_id uuid REFERENCES media ON DELETE SET NULL,
  cover_id uuid REFERENCES media ON DELETE SET NULL,
  theme text NOT NULL CHECK (theme ~* '^#[0-9a-f]{6}$'),
  search_text text NOT NULL DEFAULT '',
  CHECK (NOT published OR (name, type, address, lat, lng, phone) IS NOT NULL)
);

-- A position on a flat map of Israel, where a degree of longitude is 0.848 of one of latitude.
CREATE FUNCTION on_map(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE AS $$ SELECT point(lng * 0.848, lat) $$;

CREATE INDEX ON businesses USING gist (on_map(lat, lng)) WHERE published;
CREATE INDEX ON businesses (lower(name), id) WHERE published;
CREATE INDEX ON businesses USING gin (search_text gin_trgm_ops) WITH (fastupdate = off) WHERE published;
CREATE INDEX ON businesses (logo_id);
CREATE INDEX ON businesses (cover_id);

CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
  starts_on date NOT NULL,
  ends_on date NOT NULL CHECK (ends_on >= starts_on),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 60),
  body text NOT NULL CHECK (char_length(body) <= 500),
  image_id uuid REFERENCES media ON DELETE SET NULL,
  hidden_at timestamptz(3)
);
CREATE INDEX ON promotions (business_id, ends_on);
CREATE INDEX ON promotions (image_id);
