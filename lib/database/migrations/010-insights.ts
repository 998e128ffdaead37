/** A site's latest winners, losers and opportunities from Google. A refresh replaces them. */
export default `
  CREATE TABLE insights (
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    period TEXT NOT NULL,
    property_id TEXT NOT NULL,
    insights_json TEXT NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    PRIMARY KEY (site_id, period)
  );

  CREATE TRIGGER clear_insights AFTER UPDATE OF domain ON sites
  WHEN OLD.domain <> NEW.domain
  BEGIN
    DELETE FROM insights WHERE site_id = NEW.id;
  END;

  -- Insights outlive a removed link, but not a link to another property.
  CREATE TRIGGER clear_insights_on_link AFTER INSERT ON property_links
  WHEN NEW.engine = 'google'
  BEGIN
    DELETE FROM insights WHERE site_id = NEW.site_id AND property_id <> NEW.property_id;
  END;

  CREATE TRIGGER clear_insights_on_relink AFTER UPDATE OF property_id ON property_links
  WHEN NEW.engine = 'google'
  BEGIN
    DELETE FROM insights WHERE site_id = NEW.site_id AND property_id <> NEW.property_id;
  END;
`;
