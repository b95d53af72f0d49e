import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chips, optionsFrom, type Option } from '@/components/Chips';
import { FieldFrame } from '@/components/form/Field';
import { followsUkRules } from '@/domain/common/currency';
import { periodOf, startYearOf, type Period, type Quarter, type YearKind } from '@/domain/common/periods';
import { yearsToOffer } from '@/domain/exports/choice';
import { useBusiness } from '@/features/business/queries';
import { useToday } from '@/features/common/hooks';
import { useExportYearsQuery } from '@/features/exports/queries';
import { formatPeriod } from '@/lib/common/format';

const YEAR_LABELS: Record<YearKind, string> = { tax: 'Tax year', calendar: 'Calendar year' };

const PARTS: Option<Quarter | null>[] = [
  { value: null, label: 'Whole year' },
  ...([1, 2, 3, 4] as const).map((value) => ({ value, label: `Q${value}` })),
];

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChooser({ period: { kind, year, quarter }, onChange }: Props): ReactElement {
  const { currency } = useBusiness();
  const today = useToday();
  const withRecords = useExportYearsQuery(kind).currentData ?? [];
  const years = yearsToOffer(withRecords, startYearOf(kind, today), year);
  // VAT quarters follow calendar months, so a UK builder needs both kinds of year.
  const offersBoth = followsUkRules(currency);

  function changeKind(to: YearKind): void {
    if (to !== kind) onChange(periodOf(to, Math.min(year, startYearOf(to, today))));
  }

  return (
    <FieldFrame label={offersBoth ? 'Period' : YEAR_LABELS[kind]}>
      <View>
        {offersBoth && (
          <Chips label="Kind of year" options={optionsFrom(YEAR_LABELS)} value={kind} onChange={changeKind} />
        )}
        <Chips
          label={YEAR_LABELS[kind]}
          options={years.map((value) => ({ value, label: formatPeriod(periodOf(kind, value)) }))}
          value={year}
          onChange={(value) => onChange(periodOf(kind, value, quarter))}
        />
        <Chips
          label="Part of the year"
          options={PARTS}
          value={quarter}
          onChange={(value) => onChange(periodOf(kind, year, value))}
        />
      </View>
    </FieldFrame>
  );
}
