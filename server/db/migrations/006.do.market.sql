CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Its place in "newest first".
  listed_at timestamptz(3) NOT NULL,
  -- It is expired from this moment, whether or not a job has set the state yet.
  expires_at timestamptz(3) NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  price_ils integer NOT NULL CHECK (price_ils BETWEEN 0 AND 100000),
  reminded boolean NOT NULL DEFAULT false,
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'sold', 'expired', 'deleted')),
  -- Moderation's mark, which nothing that the seller does can lift.
  hidden_at timestamptz(3),
  category text NOT NULL
    CHECK (category IN ('surfboards', 'wetsuits', 'sup', 'kite_wing', 'accessories', 'other')),
  condition text NOT NULL CHECK (condition IN ('new', 'used')),
  length_in smallint CHECK (length_in BETWEEN 36 AND 216),
  litres double precision CHECK (litres BETWEEN 5 AND 600),
  search_text text NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 60),
  size text CHECK (char_length(size) <= 20),
  brand text CHECK (char_length(brand) <= 40),
  city text NOT NULL,
  city_names json NOT NULL,
  whatsapp e164 NOT NULL,
  description text NOT NULL CHECK (char_length(description) <= 1000)
);
CREATE INDEX ON listings (seller_id, created_at, id);
CREATE INDEX ON listings (expires_at) WHERE state = 'active';
-- One for each order of the market. The columns after `id` let a filter skip rows inside the index.
CREATE INDEX listings_by_age ON listings (listed_at, id, price_ils, length_in, litres, condition)
  WHERE state = 'active' AND hidden_at IS NULL;
CREATE INDEX listings_by_price ON listings (price_ils, id, length_in, litres, condition)
  WHERE state = 'active' AND hidden_at IS NULL;
CREATE INDEX category_by_age ON listings (category, listed_at, id, price_ils, length_in, litres, condition)
  WHERE state = 'active' AND hidden_at IS NULL;
CREATE INDEX category_by_price ON listings (category, price_ils, id, length_in, litres, condition)
  WHERE state = 'active' AND hidden_at IS NULL;
CREATE INDEX listings_search ON listings USING gin (search_text gin_trgm_ops, category)
  WITH (fastupdate = off) WHERE state = 'active' AND hidden_at IS NULL;
-- With no sample of it to try each LIKE on, the planner is quicker and always takes that index.
ALTER TABLE listings ALTER search_text SET STATISTICS 0;

CREATE TABLE listing_photos (
  listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
  position smallint NOT NULL CHECK (position BETWEEN 1 AND 8),
  media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
  PRIMARY KEY (listing_id, position) INCLUDE (media_id)
);
CREATE INDEX ON listing_photos (media_id);
