import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { optionsFrom } from '@/components/Chips';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayField } from '@/components/form/DayField';
import { AmountField } from '@/components/form/NumberField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Pair } from '@/components/Pair';
import { taxLabel } from '@/domain/common/currency';
import type { ReceiptDetails } from '@/domain/receipts/types';
import { useBusiness } from '@/features/business/queries';
import { useToday } from '@/features/common/hooks';
import type { ReceiptForm } from '@/features/receipts/forms';
import { CATEGORY_LABELS } from '@/lib/common/labels';
import { JobField } from '@/screens/jobs/JobField';

const CATEGORY_OPTIONS = optionsFrom(CATEGORY_LABELS);

interface Props {
  control: Control<ReceiptForm, unknown, ReceiptDetails>;
  /** Reading is over, so a date that is still blank will stay so. */
  readingOver: boolean;
}

export function ReceiptFields({ control, readingOver }: Props): ReactElement {
  const { currency } = useBusiness();
  const today = useToday();
  const { field: date } = useController({ control, name: 'date' });
  return (
    <>
      <TextField
        control={control}
        name="supplier"
        label="Supplier"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Pair>
        <AmountField control={control} name="totalMinor" label="Total" currency={currency} />
        <AmountField
          control={control}
          name="taxMinor"
          label={taxLabel(currency)}
          placeholder="If shown"
          currency={currency}
        />
      </Pair>
      <DayField control={control} name="date" label="Date" />
      {readingOver && date.value === '' && (
        <Notice tone="warning" action={{ label: 'Use today', onPress: () => date.onChange(today) }}>
          No date could be read. Choose the one on the receipt.
        </Notice>
      )}
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <JobField control={control} name="jobId" label="Job" />
      <SwitchField
        control={control}
        name="isRefund"
        label="This is a refund"
        hint="Money back. It comes off your costs."
      />
    </>
  );
}
