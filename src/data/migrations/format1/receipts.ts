// Triggers keep each month's total and blocks, and the list of loose photos, right, whichever code writes a receipt.
const COUNT_NEW = `
  INSERT INTO receipt_months VALUES (substr(new.date, 1, 7), iif(new.is_refund, -1, 1) * new.total_minor)
    ON CONFLICT DO UPDATE SET spent_minor = spent_minor + excluded.spent_minor;
  INSERT INTO receipt_blocks VALUES (substr(new.date, 1, 7), new.rowid / 512) ON CONFLICT DO NOTHING;
  DELETE FROM loose_photos WHERE path = new.image_uri;`;

const FORGET_OLD = `
  UPDATE receipt_months SET spent_minor = spent_minor - iif(old.is_refund, -1, 1) * old.total_minor
    WHERE month = substr(old.date, 1, 7);
  INSERT INTO loose_photos (path) SELECT old.image_uri WHERE old.image_uri IS NOT NULL ON CONFLICT DO NOTHING;`;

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
CREATE INDEX receipts_by_category ON receipts (category, date, created_at, is_refund, total_minor);
CREATE INDEX receipts_by_supplier ON receipts (supplier COLLATE NOCASE, created_at);

CREATE TABLE receipt_months (month TEXT PRIMARY KEY, spent_minor INTEGER NOT NULL) STRICT, WITHOUT ROWID;

CREATE TABLE receipt_blocks (
  month TEXT NOT NULL,
  block INTEGER NOT NULL,
  PRIMARY KEY (month, block)
) STRICT, WITHOUT ROWID;

CREATE TABLE receipt_words (
  block INTEGER NOT NULL,
  word TEXT NOT NULL,
  places TEXT NOT NULL,
  PRIMARY KEY (block, word)
) STRICT, WITHOUT ROWID;

CREATE TABLE loose_photos (turn INTEGER PRIMARY KEY AUTOINCREMENT, path TEXT NOT NULL UNIQUE) STRICT;

CREATE TRIGGER receipt_added AFTER INSERT ON receipts BEGIN ${COUNT_NEW} END;
CREATE TRIGGER receipt_removed AFTER DELETE ON receipts BEGIN ${FORGET_OLD} END;
CREATE TRIGGER receipt_changed AFTER UPDATE OF date, total_minor, is_refund, image_uri ON receipts
BEGIN ${FORGET_OLD} ${COUNT_NEW} END;
`;
