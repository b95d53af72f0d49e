import type { ReactElement } from 'react';

import { Chips } from '@/components/Chips';
import type { MileageYear } from '@/features/mileage/queries';
import { formatPeriod } from '@/lib/common/format';

interface Props {
  year: MileageYear;
  onChange: (year: number) => void;
}

export function YearChips({ year: { period, periods }, onChange }: Props): ReactElement | null {
  if (periods.length < 2) return null;
  const options = periods.map((each) => ({ value: each.year, label: formatPeriod(each) }));
  return <Chips scrolls label="Year" options={options} value={period.year} onChange={onChange} />;
}
