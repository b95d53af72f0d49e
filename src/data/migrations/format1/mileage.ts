const COUNT_NEW = `
  INSERT INTO trip_days VALUES (new.date, new.vehicle, 1, new.length, new.claim_minor)
  ON CONFLICT DO UPDATE SET
    trips = trips + 1, length = length + new.length, claim_minor = claim_minor + new.claim_minor;`;

const UNCOUNT_OLD = `
  UPDATE trip_days SET trips = trips - 1, length = length - old.length, claim_minor = claim_minor - old.claim_minor
  WHERE date = old.date AND vehicle = old.vehicle;
  DELETE FROM trip_days WHERE date = old.date AND trips = 0;`;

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
CREATE INDEX trips_by_job ON trips (job_id, date, entry_no, claim_minor);
CREATE INDEX trips_without_rate ON trips (date) WHERE claim_parts = '[]';

CREATE TABLE trip_days (
  date TEXT NOT NULL,
  vehicle TEXT NOT NULL,
  trips INTEGER NOT NULL,
  length INTEGER NOT NULL,
  claim_minor INTEGER NOT NULL,
  PRIMARY KEY (date, vehicle)
) STRICT;
CREATE TRIGGER trip_added AFTER INSERT ON trips BEGIN ${COUNT_NEW} END;
CREATE TRIGGER trip_removed AFTER DELETE ON trips BEGIN ${UNCOUNT_OLD} END;
CREATE TRIGGER trip_changed AFTER UPDATE OF date, vehicle, length, claim_minor ON trips
BEGIN ${UNCOUNT_OLD} ${COUNT_NEW} END;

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
