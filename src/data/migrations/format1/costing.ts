export const COSTING = `
CREATE TABLE labour_entries (
  id TEXT PRIMARY KEY,
  job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  description TEXT NOT NULL,
  hours TEXT NOT NULL,
  rate_minor INTEGER NOT NULL CHECK (rate_minor >= 0),
  cost_minor INTEGER NOT NULL CHECK (cost_minor >= 0),
  chargeable INTEGER NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX labour_by_job ON labour_entries (job_id, date, created_at, cost_minor);
CREATE INDEX labour_by_entry ON labour_entries (created_at);
CREATE INDEX labour_by_job_entry ON labour_entries (job_id, created_at);

CREATE TABLE material_entries (
  id TEXT PRIMARY KEY,
  job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  description TEXT NOT NULL,
  qty TEXT NOT NULL,
  unit_cost_minor INTEGER NOT NULL CHECK (unit_cost_minor >= 0),
  cost_minor INTEGER NOT NULL CHECK (cost_minor >= 0),
  receipt_id TEXT REFERENCES receipts (id) ON DELETE SET NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX materials_by_job ON material_entries (job_id, date, created_at, cost_minor, receipt_id);
CREATE INDEX materials_by_receipt ON material_entries (receipt_id, date, cost_minor);
`;
