/** Search engine connections. Their secrets are in the keychain, never in SQLite. */
export default `
  CREATE TABLE connections (
    id TEXT PRIMARY KEY,
    engine TEXT NOT NULL,
    status TEXT NOT NULL,
    account_label TEXT NOT NULL,
    connected_at_ms INTEGER NOT NULL
  );

  CREATE TABLE property_links (
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    engine TEXT NOT NULL,
    connection_id TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
    property_id TEXT NOT NULL,
    PRIMARY KEY (site_id, engine)
  );
  CREATE INDEX property_links_by_connection ON property_links (connection_id);

  -- Each site is matched against each connection once, so a link that the user removes stays removed.
  CREATE TABLE link_attempts (
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    connection_id TEXT NOT NULL REFERENCES connections (id) ON DELETE CASCADE,
    PRIMARY KEY (site_id, connection_id)
  );
  CREATE INDEX link_attempts_by_connection ON link_attempts (connection_id);

  CREATE TRIGGER clear_property_links AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM property_links WHERE site_id = NEW.id;
    DELETE FROM link_attempts WHERE site_id = NEW.id;
  END;
`;
