/** URL inspections. `language` is the language of the coverage state inside `status_json`. */
export default `
  CREATE TABLE url_inspections (
    id INTEGER PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    url TEXT NOT NULL,
    language TEXT NOT NULL,
    status_json TEXT NOT NULL,
    inspected_at_ms INTEGER NOT NULL
  );
  CREATE INDEX url_inspections_by_site ON url_inspections (site_id);

  CREATE TRIGGER clear_url_inspections AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM url_inspections WHERE site_id = NEW.id;
  END;
`;
