import type { ReactElement } from 'react';

import { useFeedback } from '@/components/feedback/context';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { Text } from '@/components/Text';
import { followsUkRules, minorDigits } from '@/domain/common/currency';
import type { Currency } from '@/domain/common/types';
import { changeCurrency, checkCurrencyChange } from '@/features/backup/changeCurrency';
import { currencySchema } from '@/features/backup/forms';
import { useBusiness, useHasRecordsQuery } from '@/features/business/queries';
import { useAction } from '@/features/common/hooks';
import { useSchemaForm } from '@/features/common/useSchemaForm';
import { formatMoney } from '@/lib/common/format';
import type { RouteProps } from '@/navigation/types';
import { CURRENCY_OPTIONS } from '@/screens/business/currencyOptions';

function consequences(from: Currency, to: Currency): string {
  const example = (currency: Currency): string => formatMoney(600 * 10 ** minorDigits(currency), currency);
  return [
    `Amounts are not converted: ${example(from)} becomes ${example(to)}.`,
    'Quotes and invoices that you have sent still print as they were, and saved trips keep their claims.',
    followsUkRules(from) && "CIS and HMRC's mileage rates stop applying.",
  ]
    .filter(Boolean)
    .join(' ');
}

export function ChangeCurrencyScreen({ navigation }: RouteProps<'ChangeCurrency'>): ReactElement {
  const from = useBusiness().currency;
  const hasRecords = useHasRecordsQuery().data ?? true;
  const form = useSchemaForm(currencySchema, { currency: from });
  const check = useAction(checkCurrencyChange);
  const change = useAction(changeCurrency);
  const { ask, toast } = useFeedback();

  async function finish({ currency: to }: { currency: Currency }): Promise<void> {
    if (to !== from) {
      await check(to);
      if (
        hasRecords &&
        !(await ask({ title: `Change to ${to}?`, message: consequences(from, to), yes: 'Change' }))
      )
        return;
      await change(to);
      toast(`Currency changed to ${to}`);
    }
    navigation.goBack();
  }

  return (
    <FormScreen title="Currency" form={form} onSave={finish}>
      <ChoiceField
        picker
        control={form.control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
      />
      <Text tone="quiet">
        GBP has VAT, CIS, HMRC’s mileage rates and the UK tax year. Other currencies have a general tax, your
        own mileage rates and the calendar year.
      </Text>
    </FormScreen>
  );
}
