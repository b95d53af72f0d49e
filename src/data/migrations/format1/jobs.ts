export const JOBS = `
CREATE TABLE jobs (
  id TEXT PRIMARY KEY,
  client_id TEXT NOT NULL REFERENCES clients (id),
  name TEXT NOT NULL,
  site_address TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('lead', 'quoted', 'active', 'complete', 'archived')),
  archived_from TEXT,
  start_date TEXT NOT NULL,
  search_text TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX jobs_by_client ON jobs (client_id);
CREATE INDEX jobs_by_age ON jobs (created_at, status, search_text, client_id);
`;
