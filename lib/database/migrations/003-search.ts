/** Daily search figures. A series outlives its link, so that a disconnect keeps the figures. */
export default `
  CREATE TABLE search_series (
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    engine TEXT NOT NULL,
    property_id TEXT NOT NULL,
    end_day TEXT NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    -- When all of the history was last fetched. Most refreshes fetch only the recent days.
    history_fetched_at_ms INTEGER,
    PRIMARY KEY (site_id, engine)
  ) WITHOUT ROWID;

  -- A series has one row for every day from its first to its end_day, without gaps.
  CREATE TABLE daily_figures (
    site_id TEXT NOT NULL,
    engine TEXT NOT NULL,
    day TEXT NOT NULL,
    clicks INTEGER NOT NULL,
    impressions INTEGER NOT NULL,
    position REAL,
    PRIMARY KEY (site_id, engine, day),
    FOREIGN KEY (site_id, engine) REFERENCES search_series (site_id, engine)
      ON DELETE CASCADE ON UPDATE CASCADE
  ) WITHOUT ROWID;

  CREATE TRIGGER clear_search_series AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM search_series WHERE site_id = NEW.id;
  END;

  -- The figures of two properties must never share a series.
  CREATE TRIGGER clear_search_series_on_link AFTER INSERT ON property_links
  BEGIN
    DELETE FROM search_series
    WHERE site_id = NEW.site_id AND engine = NEW.engine AND property_id <> NEW.property_id;
  END;

  CREATE TRIGGER clear_search_series_on_relink AFTER UPDATE OF property_id ON property_links
  BEGIN
    DELETE FROM search_series
    WHERE site_id = NEW.site_id AND engine = NEW.engine AND property_id <> NEW.property_id;
  END;
`;
