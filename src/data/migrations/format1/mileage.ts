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
  claim_minor INTEGER NOT NULL CHECK (claim_minor >= 0),
  claim_parts TEXT NOT NULL
) STRICT;
CREATE INDEX trips_by_date ON trips (date, entry_no, claim_minor);
CREATE INDEX trips_by_job ON trips (job_id, date, entry_no, claim_minor);
`;
