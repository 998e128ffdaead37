/** What the user enters, and the device's settings. */
export default `
  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    -- Not UNIQUE: two devices that add one domain at the same moment keep both sites.
    domain TEXT NOT NULL,
    display_name TEXT,
    platform TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    sort_order INTEGER NOT NULL
  );

  CREATE TABLE keywords (
    id TEXT PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    text TEXT NOT NULL,
    normalized_text TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    UNIQUE (site_id, normalized_text)
  );

  CREATE TABLE competitors (
    id TEXT PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE ON UPDATE CASCADE,
    domain TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    UNIQUE (site_id, domain)
  );

  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  );
`;
