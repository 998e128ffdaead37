/** The latest certificate and availability check of each site. */
export default `
  CREATE TABLE ssl_checks (
    site_id TEXT PRIMARY KEY REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    -- Null when the site responded.
    fetch_error TEXT,
    http_status INTEGER,
    cert_expires_at_ms INTEGER,
    cert_issuer TEXT,
    cert_problem TEXT,
    checked_at_ms INTEGER NOT NULL
  );

  CREATE TRIGGER clear_ssl_checks AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM ssl_checks WHERE site_id = NEW.id;
  END;
`;
