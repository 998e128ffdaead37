/** The latest keyword figures of each site and engine. A refresh replaces them. */
export default `
  CREATE TABLE keyword_windows (
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    engine TEXT NOT NULL,
    property_id TEXT NOT NULL,
    start_day TEXT NOT NULL,
    end_day TEXT NOT NULL,
    is_comparable INTEGER NOT NULL,
    is_approximate INTEGER NOT NULL,
    position_interval TEXT,
    fetched_at_ms INTEGER NOT NULL,
    PRIMARY KEY (site_id, engine)
  );

  -- Keyed by text, not by keyword id, so that undoing a deletion brings the figures back.
  CREATE TABLE keyword_snapshots (
    site_id TEXT NOT NULL,
    engine TEXT NOT NULL,
    normalized_text TEXT NOT NULL,
    figures_json TEXT NOT NULL,
    positions_json TEXT NOT NULL,
    PRIMARY KEY (site_id, engine, normalized_text),
    FOREIGN KEY (site_id, engine) REFERENCES keyword_windows (site_id, engine)
      ON DELETE CASCADE ON UPDATE CASCADE
  );

  CREATE TRIGGER clear_keyword_windows AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM keyword_windows WHERE site_id = NEW.id;
  END;

  -- Figures outlive a removed link, but not a link to another property.
  CREATE TRIGGER clear_keyword_windows_on_link AFTER INSERT ON property_links
  BEGIN
    DELETE FROM keyword_windows
    WHERE site_id = NEW.site_id AND engine = NEW.engine AND property_id <> NEW.property_id;
  END;

  CREATE TRIGGER clear_keyword_windows_on_relink AFTER UPDATE OF property_id ON property_links
  BEGIN
    DELETE FROM keyword_windows
    WHERE site_id = NEW.site_id AND engine = NEW.engine AND property_id <> NEW.property_id;
  END;
`;
