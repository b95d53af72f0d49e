import { and, count, eq, gte, inArray, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { firstOf, total, within, type Database } from '@/data/common/sql';
import type { Day, DayRange } from '@/domain/common/types';
import { NOT_TRAVELLED, type Travelled } from '@/domain/mileage/claims';
import { VEHICLES, type Length, type MonthOfTrips, type Place, type Vehicle } from '@/domain/mileage/types';

import { trips } from './tables';

/** Exact up to five million miles, and unlike `sum` it cannot overflow beyond. */
const totalLength = (length: SQLWrapper): SQL<Length> => sql<Length>`total(${length})`;

const place = sql`(${trips.date}, ${trips.entryNo})`;

/** Sums over trips, each read from an index alone. */
export class TripTotalsRepo {
  constructor(private readonly db: Database) {}

  /** From the first trip's day to the last one's. */
  async span(): Promise<DayRange | null> {
    const [[from, to] = []] = await this.db.values<(Day | null)[]>(
      sql`select (select min(date) from ${trips}), (select max(date) from ${trips})`,
    );
    return from && to ? { from, to } : null;
  }

  byMonth(days: DayRange): Promise<MonthOfTrips[]> {
    // Days come in the index's order, so only their totals are left to sort into months.
    const daily = this.db
      .select({
        month: sql<string>`substr(${trips.date}, 1, 7)`.as('month'),
        trips: count().as('trips'),
        length: totalLength(trips.length).as('length'),
        claimMinor: total(trips.claimMinor).as('claim'),
      })
      .from(trips)
      .where(within(trips.date, days))
      .groupBy(trips.date)
      .as('daily');
    return this.db
      .select({
        month: daily.month,
        trips: total(daily.trips),
        length: totalLength(daily.length),
        claimMinor: total(daily.claimMinor),
      })
      .from(daily)
      .groupBy(sql`1`);
  }

  async withoutRate(days: DayRange): Promise<number> {
    const unpriced = and(within(trips.date, days), sql`${trips.claimParts} = '[]'`);
    return (await firstOf(this.db.select({ trips: count() }).from(trips).where(unpriced)))?.trips ?? 0;
  }

  /** The trips from that day on that come before the place. */
  async travelled(from: Day, before: Place, vehicles: readonly Vehicle[] = VEHICLES): Promise<Travelled> {
    const rows = await this.db
      .select({ vehicle: trips.vehicle, length: totalLength(trips.length) })
      .from(trips)
      .where(
        and(
          inArray(trips.vehicle, vehicles),
          gte(trips.date, from),
          sql`${place} < (${before.date}, ${before.entryNo})`,
        ),
      )
      .groupBy(trips.vehicle);
    return rows.reduce((all, { vehicle, length }) => ({ ...all, [vehicle]: length }), NOT_TRAVELLED);
  }

  /** Each day's length, in order, from a place to the end of that day. */
  byDay(vehicle: Vehicle, from: Place, to: Day): Promise<{ date: Day; length: Length }[]> {
    return this.db
      .select({ date: trips.date, length: totalLength(trips.length) })
      .from(trips)
      .where(
        and(
          eq(trips.vehicle, vehicle),
          sql`${place} >= (${from.date}, ${from.entryNo})`,
          lte(trips.date, to),
        ),
      )
      .groupBy(trips.date)
      .orderBy(trips.date);
  }
}
