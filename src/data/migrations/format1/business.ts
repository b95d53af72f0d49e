export const BUSINESS = `
CREATE TABLE business (
  id TEXT PRIMARY KEY CHECK (id = 'business'),
  name TEXT NOT NULL,
  owner_name TEXT NOT NULL,
  address TEXT NOT NULL,
  phone TEXT NOT NULL,
  email TEXT NOT NULL,
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  vat_registered INTEGER NOT NULL,
  vat_number TEXT NOT NULL,
  default_tax_rate TEXT NOT NULL,
  cis_enabled INTEGER NOT NULL,
  cis_rate INTEGER NOT NULL,
  utr TEXT NOT NULL,
  payment_terms_days INTEGER NOT NULL,
  bank_details TEXT NOT NULL,
  logo_uri TEXT,
  quote_prefix TEXT NOT NULL,
  invoice_prefix TEXT NOT NULL,
  next_quote_no INTEGER NOT NULL CHECK (next_quote_no > 0),
  next_invoice_no INTEGER NOT NULL CHECK (next_invoice_no > 0),
  quote_valid_days INTEGER NOT NULL,
  quote_terms TEXT NOT NULL,
  invoice_terms TEXT NOT NULL,
  quote_notes TEXT NOT NULL,
  invoice_notes TEXT NOT NULL
) STRICT;

CREATE TABLE clients (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  email TEXT NOT NULL,
  phone TEXT NOT NULL,
  address TEXT NOT NULL,
  deducts_cis INTEGER,
  reverse_charge INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX clients_by_name ON clients (search_text);
`;
