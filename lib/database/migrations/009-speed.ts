/** PageSpeed runs. `competitor_id` is null for a run on the site itself. */
export default `
  CREATE TABLE speed_runs (
    -- Orders the runs, so that a change of the device's clock cannot hide the latest one.
    id INTEGER PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    competitor_id TEXT REFERENCES competitors (id) ON DELETE CASCADE ON UPDATE CASCADE,
    strategy TEXT NOT NULL,
    url TEXT NOT NULL,
    score INTEGER,
    lab_json TEXT NOT NULL,
    field_json TEXT NOT NULL,
    improvements_json TEXT NOT NULL,
    ran_at_ms INTEGER NOT NULL
  );
  CREATE INDEX speed_runs_by_site ON speed_runs (site_id, competitor_id, strategy);
  CREATE INDEX speed_runs_by_competitor ON speed_runs (competitor_id);

  CREATE TRIGGER clear_speed_runs AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM speed_runs WHERE site_id = NEW.id AND competitor_id IS NULL;
  END;
`;
