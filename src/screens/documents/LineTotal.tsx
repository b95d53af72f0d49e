import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Refusal } from '@/domain/common/refusal';
import { readAmount, readQuantity } from '@/domain/common/typed';
import type { Currency } from '@/domain/common/types';
import { lineAmount } from '@/domain/documents/totals';
import type { LineControl } from '@/features/documents/forms';
import { formatMoney } from '@/lib/common/format';

function totalOf(qty: string, price: string, currency: Currency): string {
  const [quantity, each] = [readQuantity(qty), readAmount(price, currency)];
  if (!quantity.ok || !each.ok) return '—';
  try {
    return formatMoney(lineAmount({ qty: quantity.value, unitPriceMinor: each.value }), currency);
  } catch (error) {
    if (error instanceof Refusal) return 'Too large';
    throw error;
  }
}

export function LineTotal({ control, currency }: { control: LineControl; currency: Currency }): ReactElement {
  const [qty, price] = useWatch({ control, name: ['qty', 'price'] });
  const total = totalOf(qty, price, currency);
  return (
    <View accessible role="group" aria-label={`Line total: ${total}`}>
      <Text variant="small" tone="quiet">
        Line total
      </Text>
      <Text variant="heading" figures>
        {total}
      </Text>
    </View>
  );
}
