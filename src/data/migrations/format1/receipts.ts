export const RECEIPTS = `
CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  job_id TEXT REFERENCES jobs (id) ON DELETE SET NULL,
  supplier TEXT NOT NULL,
  date TEXT NOT NULL,
  total_minor INTEGER NOT NULL CHECK (total_minor >= 0),
  tax_minor INTEGER NOT NULL CHECK (tax_minor BETWEEN 0 AND total_minor),
  category TEXT NOT NULL CHECK (category IN ('materials', 'fuel', 'tools', 'other')),
  is_refund INTEGER NOT NULL,
  tax_reclaimable INTEGER NOT NULL,
  image_uri TEXT,
  created_at TEXT NOT NULL,
  ocr_text TEXT
) STRICT;
CREATE INDEX receipts_by_date ON receipts (date, created_at, is_refund, total_minor, tax_minor, category);
CREATE INDEX receipts_by_job ON receipts (job_id, date, created_at, is_refund, total_minor, tax_minor, tax_reclaimable, category);
`;
