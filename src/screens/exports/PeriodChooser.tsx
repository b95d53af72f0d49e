import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chips, type Option } from '@/components/Chips';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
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
  const otherKind = kind === 'tax' ? 'calendar' : 'tax';

  return (
    <View>
      <Inline spread>
        <Text variant="label">{YEAR_LABELS[kind]}</Text>
        {/* VAT quarters follow calendar months, so a UK builder needs both kinds of year. */}
        {followsUkRules(currency) && (
          <Button
            look="plain"
            label={`Use ${YEAR_LABELS[otherKind].toLowerCase()}`}
            onPress={() => onChange(periodOf(otherKind, Math.min(year, startYearOf(otherKind, today))))}
          />
        )}
      </Inline>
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
  );
}
