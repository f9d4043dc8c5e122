-- Everything that can be flagged and hidden, so that one mechanism serves it all.
CREATE VIEW targets (target_type, target_id, author_id, hidden_at, published) AS
  SELECT 'listing'::text, id, seller_id, hidden_at, state <> 'deleted' FROM listings
  UNION ALL SELECT 'ride'::text, id, owner_id, hidden_at, true FROM rides
  UNION ALL SELECT 'report'::text, id, author_id, hidden_at, true FROM reports
  UNION ALL SELECT 'business'::text, id, owner_id, hidden_at, published FROM businesses
  UNION ALL SELECT 'promotion'::text, id, (SELECT owner_id FROM businesses b WHERE b.id = business_id),
    hidden_at, (SELECT published FROM businesses b WHERE b.id = business_id) FROM promotions;

CREATE INDEX ON listings (hidden_at, id) WHERE hidden_at IS NOT NULL;
CREATE INDEX ON rides (hidden_at, id) WHERE hidden_at IS NOT NULL;
CREATE INDEX ON reports (hidden_at, id) WHERE hidden_at IS NOT NULL;
CREATE INDEX ON businesses (hidden_at, id) WHERE hidden_at IS NOT NULL;
CREATE INDEX ON promotions (hidden_at, id) WHERE hidden_at IS NOT NULL;

CREATE TABLE flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL CHECK (target_type IN ('listing', 'ride', 'report', 'promotion', 'business')),
  target_id uuid NOT NULL,
  -- A flag outlives its reporter, so that what it hid still comes before a moderator.
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 300),
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'resolved')),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (target_id, reporter_id)
);
CREATE INDEX ON flags (reporter_id);
CREATE INDEX ON flags (target_id) WHERE state = 'open';

-- What is deleted takes its flags with it.
CREATE FUNCTION drop_flags() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM flags WHERE target_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER drop_flags_softly AFTER UPDATE OF state ON listings
  FOR EACH ROW WHEN (NEW.state = 'deleted') EXECUTE FUNCTION drop_flags();
CREATE TRIGGER drop_flags AFTER DELETE ON listings FOR EACH ROW EXECUTE FUNCTION drop_flags();
CREATE TRIGGER drop_flags AFTER DELETE ON rides FOR EACH ROW EXECUTE FUNCTION drop_flags();
CREATE TRIGGER drop_flags AFTER DELETE ON reports FOR EACH ROW EXECUTE FUNCTION drop_flags();
CREATE TRIGGER drop_flags AFTER DELETE ON businesses FOR EACH ROW EXECUTE FUNCTION drop_flags();
CREATE TRIGGER drop_flags AFTER DELETE ON promotions FOR EACH ROW EXECUTE FUNCTION drop_flags();

-- Who did what. An automatic hiding has no moderator.
CREATE TABLE moderation_log (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('auto_hide', 'hide', 'dismiss', 'restore', 'suspend', 'lift')),
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON moderation_log (moderator_id);
