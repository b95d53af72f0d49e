import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/Card';
import { Meter, SumLine } from '@/components/Figures';
import { Text } from '@/components/Text';
import type { JobFigures } from '@/domain/costing/figures';
import { useBusiness, useMoney } from '@/features/business/queries';
import { costsAgainstPrice } from '@/lib/costing/workings';

// From here on, little of the price is left as margin.
const NEARLY_SPENT = 0.9;

/** How much of the accepted quotes the costs have used, and how much is still to bill. */
export function AgreedPriceCard({ figures }: { figures: JobFigures }): ReactElement {
  const { agreedMinor, costsMinor, taxBackMinor, leftToBillMinor, finalMargin, onAgreedPrice } = figures;
  const { currency } = useBusiness();
  const money = useMoney();
  const share = (costsMinor - taxBackMinor) / agreedMinor;
  const tone = share > 1 ? 'danger' : share >= NEARLY_SPENT ? 'warning' : 'primary';

  return (
    <Card>
      <SumLine total label="Agreed price" value={money(agreedMinor)} />
      <Meter label="Costs against the agreed price" share={share} tone={tone} />
      <Text variant="small" tone={tone === 'primary' ? 'quiet' : tone}>
        {costsAgainstPrice(figures, currency)}
      </Text>
      <Divider />
      <SumLine label="Left to bill" value={money(leftToBillMinor)} />
      {leftToBillMinor > 0 && !onAgreedPrice && (
        <SumLine
          label="Margin once it is billed"
          value={money(finalMargin.amountMinor)}
          tone={finalMargin.amountMinor < 0 ? 'danger' : undefined}
        />
      )}
    </Card>
  );
}
