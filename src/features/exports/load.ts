import type { Slice } from '@/data/exports/ExportRowsRepo';
import type { Repos } from '@/data/repos';
import { daysBetween } from '@/domain/common/days';
import { periodHolding, type Period } from '@/domain/common/periods';
import { stage, type Progress } from '@/domain/common/progress';
import type { Currency, Day, DayRange } from '@/domain/common/types';
import { inOrderOfEntry, ROWS_AT_A_TIME, withShare, withTravelled } from '@/domain/exports/rows';
import type { ExpenseRow, IncomeRow, IssuedInvoice, Mileage, TripRow } from '@/domain/exports/types';
import { tariffFor } from '@/features/mileage/pricing';
import type { Services } from '@/store/services';

/** Reads a batch at a time, and lets go of the database between them. The progress dialog keeps edits out. */
async function readAll<Row extends { date: Day }>(
  { records }: Services,
  days: DayRange,
  progress: Progress,
  read: (rows: Repos['exportRows'], slice: Slice<Row>) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const after = rows[rows.length - 1];
    await progress(daysBetween(days.from, after?.date ?? days.from) / daysBetween(days.from, days.to));
    const batch = await records.read(({ exportRows }) =>
      read(exportRows, { days, after, limit: ROWS_AT_A_TIME }),
    );
    rows.push(...batch);
    if (batch.length < ROWS_AT_A_TIME) return rows;
  }
}

export function loadIncome(services: Services, period: Period, progress: Progress): Promise<IncomeRow[]> {
  return readAll<IncomeRow>(services, period, progress, async (rows, slice) =>
    (await rows.payments(slice)).map(withShare),
  );
}

export function loadInvoices(
  services: Services,
  period: Period,
  progress: Progress,
): Promise<IssuedInvoice[]> {
  return readAll<IssuedInvoice>(services, period, progress, (rows, slice) => rows.invoices(slice));
}

export async function loadExpenses(
  services: Services,
  period: Period,
  progress: Progress,
): Promise<ExpenseRow[]> {
  const receipts = await readAll<ExpenseRow>(services, period, stage(progress, 0, 0.8), (rows, slice) =>
    rows.receipts(slice),
  );
  const materials = await readAll<ExpenseRow>(services, period, stage(progress, 0.8, 1), (rows, slice) =>
    rows.materialsWithNoReceipt(slice),
  );
  return receipts.concat(materials).sort(inOrderOfEntry);
}

export async function loadMileage(
  services: Services,
  period: Period,
  currency: Currency,
  progress: Progress,
): Promise<Mileage> {
  const { year } = periodHolding(period.to, currency);
  const { unit, openingMiles } = await services.records.read((repos) => tariffFor(repos, currency, year));
  const rows = await readAll<TripRow>(services, period, progress, async (trips, slice) =>
    (await trips.trips(slice)).map((trip) => withTravelled(trip, unit)),
  );
  return { rows, unit, openingMiles };
}
