import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag } from '@/data/common/columns';
import type { ClaimPart, DistanceUnit, Vehicle } from '@/domain/mileage/types';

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
  claimMinor: integer().notNull(),
  claimParts: text({ mode: 'json' }).$type<ClaimPart[]>().notNull(),
});
