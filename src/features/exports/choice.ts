import { z } from 'zod';

import { periodOf, startYearOf, type YearKind } from '@/domain/common/periods';
import { startingChoice, type ExportChoice, type RememberedChoice } from '@/domain/exports/choice';
import { DATA_SETS, FORMATS } from '@/domain/exports/types';
import type { Services } from '@/store/services';

const remembered: z.ZodType<RememberedChoice> = z.object({
  dataSet: z.enum(DATA_SETS),
  format: z.enum(FORMATS),
  currency: z.string(),
  period: z.object({
    kind: z.enum(['tax', 'calendar']),
    year: z.int().min(1899).max(2999),
    quarter: z.literal([1, 2, 3, 4, null]),
  }),
});

/** A setting that cannot be read is only a convenience lost. */
function readChoice(stored: string | null): RememberedChoice | null {
  try {
    return remembered.parse(JSON.parse(stored ?? ''));
  } catch {
    return null;
  }
}

export async function loadChoice({ records, settings, clock }: Services): Promise<ExportChoice> {
  const { currency } = await records.read(({ business }) => business.get());
  return startingChoice(readChoice(await settings.get('exportChoice')), currency, clock.today());
}

export async function rememberChoice({ records, settings }: Services, choice: ExportChoice): Promise<void> {
  const { currency } = await records.read(({ business }) => business.get());
  await settings.set('exportChoice', JSON.stringify({ ...choice, currency } satisfies RememberedChoice));
}

/** Steps from each year that has a record to the next, so one mistyped date adds one year and not a century. */
export function yearsWithRecords({ records }: Services, kind: YearKind): Promise<number[]> {
  return records.read(async ({ exportExtents }) => {
    const years: number[] = [];
    let day = await exportExtents.nextDay('');
    while (day !== null) {
      const year = startYearOf(kind, day);
      years.push(year);
      day = await exportExtents.nextDay(periodOf(kind, year).to);
    }
    return years;
  });
}
