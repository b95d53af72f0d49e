import type { ReactElement } from 'react';

import { SumLine } from '@/components/Figures';
import { Notice } from '@/components/Notice';
import { useBusiness, useMoney } from '@/features/business/queries';
import { typedCost } from '@/features/costing/forms';

/** The running total above Save, from the two fields as they are typed. */
export function TypedCost({ quantity, price }: { quantity: string; price: string }): ReactElement {
  const money = useMoney();
  const cost = typedCost(quantity, price, useBusiness().currency);
  return <SumLine total label="Cost" value={cost === null ? '—' : money(cost)} />;
}

export function BilledNotice({ number }: { number: string | null }): ReactElement | null {
  if (number === null) return null;
  return (
    <Notice>{`This is billed on ${number}. A change here alters the job’s costs, and not the invoice. To bill for more, add another row.`}</Notice>
  );
}
