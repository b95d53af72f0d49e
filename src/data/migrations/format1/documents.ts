export const DOCUMENTS = `
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  job_id TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
  client_id TEXT NOT NULL REFERENCES clients (id),
  type TEXT NOT NULL CHECK (type IN ('quote', 'invoice')),
  number TEXT,
  status TEXT NOT NULL
    CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'partPaid', 'paid', 'overdue', 'void')),
  issue_date TEXT NOT NULL,
  work_date TEXT,
  due_date TEXT NOT NULL,
  vat_registered INTEGER NOT NULL,
  tax_rate TEXT NOT NULL,
  cis_rate INTEGER,
  reverse_charge INTEGER NOT NULL,
  subtotal_minor INTEGER NOT NULL,
  tax_minor INTEGER NOT NULL,
  reverse_charge_minor INTEGER NOT NULL,
  cis_minor INTEGER NOT NULL,
  total_minor INTEGER NOT NULL,
  paid_minor INTEGER NOT NULL CHECK (paid_minor BETWEEN 0 AND total_minor),
  settled_on TEXT,
  source_quote_id TEXT REFERENCES documents (id),
  corrects_id TEXT REFERENCES documents (id),
  created_at TEXT NOT NULL,
  notes TEXT NOT NULL,
  terms TEXT NOT NULL,
  frozen TEXT,
  choices TEXT,
  CHECK ((status = 'draft') = (number IS NULL) AND (status = 'draft') = (frozen IS NULL))
) STRICT;
CREATE UNIQUE INDEX documents_by_number ON documents (type, number);
CREATE INDEX documents_by_job ON documents (job_id, type, status, subtotal_minor, paid_minor);
CREATE INDEX documents_by_client ON documents (client_id);
CREATE INDEX documents_by_date ON documents (issue_date, created_at, type, status, due_date, settled_on, number, job_id, client_id);
CREATE INDEX documents_by_status ON documents (type, status, due_date, total_minor, paid_minor);
CREATE INDEX documents_by_settlement ON documents (settled_on, status, total_minor) WHERE settled_on IS NOT NULL;
CREATE INDEX documents_by_quote ON documents (source_quote_id) WHERE source_quote_id IS NOT NULL;
CREATE UNIQUE INDEX documents_by_original ON documents (corrects_id) WHERE corrects_id IS NOT NULL;

CREATE TABLE line_items (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  description TEXT NOT NULL,
  qty TEXT NOT NULL,
  unit TEXT NOT NULL,
  unit_price_minor INTEGER NOT NULL CHECK (unit_price_minor >= 0),
  amount_minor INTEGER NOT NULL CHECK (amount_minor >= 0),
  kind TEXT NOT NULL CHECK (kind IN ('labour', 'material', 'other')),
  taxable INTEGER NOT NULL,
  sort INTEGER NOT NULL,
  labour_entry_id TEXT REFERENCES labour_entries (id) ON DELETE SET NULL,
  material_entry_id TEXT REFERENCES material_entries (id) ON DELETE SET NULL
) STRICT;
CREATE INDEX lines_by_document ON line_items (document_id, sort);
CREATE INDEX lines_by_description ON line_items (description COLLATE NOCASE);
CREATE INDEX lines_by_labour ON line_items (labour_entry_id) WHERE labour_entry_id IS NOT NULL;
CREATE INDEX lines_by_material ON line_items (material_entry_id) WHERE material_entry_id IS NOT NULL;

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  document_id TEXT NOT NULL REFERENCES documents (id),
  date TEXT NOT NULL,
  amount_minor INTEGER NOT NULL CHECK (amount_minor > 0),
  method TEXT NOT NULL CHECK (method IN ('bank', 'cash', 'card', 'other')),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX payments_by_document ON payments (document_id, date, created_at, amount_minor);
CREATE INDEX payments_by_date ON payments (date, amount_minor);
`;
