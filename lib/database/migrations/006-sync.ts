/** Sync state. The records in `sites`, `keywords` and `competitors` equal server plus pending. */
export default `
  CREATE TABLE pending_changes (
    -- AUTOINCREMENT never reuses a value, so an acknowledgement cannot remove a later edit.
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    document_id TEXT NOT NULL,
    key TEXT NOT NULL,
    -- NULL removes the key.
    value_json TEXT,
    UNIQUE (document_id, key)
  );

  CREATE TABLE server_documents (
    document_id TEXT PRIMARY KEY,
    revision INTEGER NOT NULL,
    content_json TEXT NOT NULL
  );

  -- Documents that the server may hold, even though no acknowledgement arrived.
  CREATE TABLE upload_attempts (
    document_id TEXT PRIMARY KEY
  );
`;
