import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag } from '@/data/common/columns';
import type { Measure } from '@/domain/mileage/measuring';
import type { ClaimPart, DistanceUnit, Rates, Vehicle } from '@/domain/mileage/types';

export const trips = sqliteTable('trips', {
  id: text().primaryKey(),
  jobId: text(),
  date: text().notNull(),
  entryNo: integer().notNull(),
  fromText: text().notNull(),
  toText: text().notNull(),
  purpose: text().notNull(),
  distance: text().notNull(),
  unit: text().$type<DistanceUnit>().notNull(),
  vehicle: text().$type<Vehicle>().notNull(),
  returnTrip: flag().notNull(),
  /** The trip's `tripLength`, stored so that SQL can add it. */
  length: integer().notNull(),
  claimMinor: integer().notNull(),
  claimParts: text({ mode: 'json' }).$type<ClaimPart[]>().notNull(),
  pricedIn: text().notNull(),
});

/** Each day's totals, kept by triggers, so that a year costs the same to add up however many trips it has. */
export const tripDays = sqliteTable(
  'trip_days',
  {
    date: text().notNull(),
    vehicle: text().$type<Vehicle>().notNull(),
    trips: integer().notNull(),
    length: integer().notNull(),
    claimMinor: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.vehicle] })],
);

export const mileageRates = sqliteTable(
  'mileage_rates',
  {
    currency: text().notNull(),
    year: integer().notNull(),
    unit: text().$type<DistanceUnit>().notNull(),
    vehicles: text({ mode: 'json' }).$type<Rates['vehicles']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.year] })],
);

export const openingMiles = sqliteTable('opening_miles', {
  taxYear: integer().primaryKey(),
  miles: text().notNull(),
});

/** Working state, and no record: it stays out of backups. */
export const currentMeasure = sqliteTable('current_measure', {
  id: integer().primaryKey(),
  measure: text({ mode: 'json' }).$type<Measure>().notNull(),
});
