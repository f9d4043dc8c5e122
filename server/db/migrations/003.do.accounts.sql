-- One-time codes. Both the identifier and the code are kept as keyed hashes.
CREATE TABLE codes (
  identifier_hash bytea NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'email', 'deletion')),
  code_hash bytea NOT NULL,
  tries smallint NOT NULL DEFAULT 0 CHECK (tries BETWEEN 0 AND 5),
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (identifier_hash, purpose)
);

-- Photos whose rows are gone and whose files are still to be removed.
CREATE TABLE media_trash (id uuid PRIMARY KEY);

CREATE FUNCTION trash_media() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_trash VALUES (OLD.id) ON CONFLICT DO NOTHING;
  PERFORM publish('media-trashed', '');
  RETURN NULL;
END $$;

CREATE TRIGGER trash AFTER DELETE ON media FOR EACH ROW EXECUTE FUNCTION trash_media();
