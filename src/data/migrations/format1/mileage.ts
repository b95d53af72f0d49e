export const MILEAGE = `
CREATE TABLE trips (
  id TEXT PRIMARY KEY,
  job_id TEXT REFERENCES jobs (id) ON DELETE SET NULL,
  date TEXT NOT NULL,
  entry_no INTEGER NOT NULL UNIQUE,
  from_text TEXT NOT NULL,
  to_text TEXT NOT NULL,
  purpose TEXT NOT NULL,
  distance TEXT NOT NULL,
  unit TEXT NOT NULL CHECK (unit IN ('mi', 'km')),
  vehicle TEXT NOT NULL CHECK (vehicle IN ('carVan', 'motorcycle', 'bicycle')),
  return_trip INTEGER NOT NULL,
  length INTEGER NOT NULL CHECK (length > 0),
  claim_minor INTEGER NOT NULL CHECK (claim_minor >= 0),
  claim_parts TEXT NOT NULL,
  priced_in TEXT NOT NULL
) STRICT;
CREATE INDEX trips_by_date ON trips (date, entry_no, claim_minor, length);
CREATE INDEX trips_by_vehicle ON trips (vehicle, date, entry_no, length);
CREATE INDEX trips_by_job ON trips (job_id, date, entry_no, claim_minor);
CREATE INDEX trips_without_rate ON trips (date) WHERE claim_parts = '[]';

CREATE TABLE mileage_rates (
  currency TEXT NOT NULL,
  year INTEGER NOT NULL,
  unit TEXT NOT NULL CHECK (unit IN ('mi', 'km')),
  vehicles TEXT NOT NULL,
  PRIMARY KEY (currency, year)
) STRICT;

CREATE TABLE opening_miles (
  tax_year INTEGER PRIMARY KEY,
  miles TEXT NOT NULL
) STRICT;

CREATE TABLE current_measure (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  measure TEXT NOT NULL
) STRICT;
`;
