/** Audit runs. `competitor_id` is null for a run on the site itself. */
export default `
  CREATE TABLE audit_runs (
    -- Orders the runs, so that a change of the device's clock cannot hide the latest one.
    id INTEGER PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    competitor_id TEXT REFERENCES competitors (id) ON DELETE CASCADE ON UPDATE CASCADE,
    score INTEGER NOT NULL,
    severities_json TEXT NOT NULL,
    reasons_json TEXT NOT NULL,
    ran_at_ms INTEGER NOT NULL,
    -- The findings and pages. Null for the older runs, which only the score history reads.
    result_json TEXT
  );
  CREATE INDEX audit_runs_by_site ON audit_runs (site_id, competitor_id);
  CREATE INDEX audit_runs_by_competitor ON audit_runs (competitor_id);

  CREATE TRIGGER clear_audit_runs AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM audit_runs WHERE site_id = NEW.id AND competitor_id IS NULL;
  END;
`;
