import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { SectionHeading } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { NumberField } from '@/components/form/NumberField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { startingTaxRate } from '@/domain/business/rules';
import type { BusinessProfile } from '@/domain/business/types';
import { followsUkRules, taxLabel } from '@/domain/common/currency';
import { readPercent } from '@/domain/common/typed';
import type { Currency } from '@/domain/common/types';
import type { ProfileForm } from '@/features/business/forms';

import { CURRENCY_OPTIONS } from './currencyOptions';
import { LogoField } from './LogoField';

interface Props {
  form: UseFormReturn<ProfileForm, unknown, BusinessProfile>;
  /** Stands in for the picker once there are records. */
  lockedCurrency?: ReactElement;
}

const CIS_RATES = [
  { value: 20, label: '20% (registered)' },
  { value: 30, label: '30% (not registered)' },
] as const;

export function ProfileFields({ form, lockedCurrency }: Props): ReactElement {
  const { control } = form;
  const [currency, vatRegistered, cisEnabled] = useWatch({
    control,
    name: ['currency', 'vatRegistered', 'cisEnabled'],
  });
  const tax = taxLabel(currency);

  function startTaxRateFor(chosen: Currency): void {
    if (!form.getFieldState('defaultTaxRate').isTouched)
      form.setValue('defaultTaxRate', startingTaxRate(chosen));
  }

  return (
    <>
      <TextField control={control} name="name" label="Business name" autoCapitalize="words" />
      <TextField
        control={control}
        name="ownerName"
        label="Your name"
        hint="Invoices must show it if you trade under another name."
        autoCapitalize="words"
      />
      <TextField control={control} name="address" label="Trading address" multiline autoCapitalize="words" />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      <TextField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LogoField control={control} />

      <SectionHeading title="Currency and tax" />
      {lockedCurrency ?? (
        <ChoiceField
          picker
          control={control}
          name="currency"
          label="Currency"
          options={CURRENCY_OPTIONS}
          onChosen={startTaxRateFor}
        />
      )}
      <SwitchField
        control={control}
        name="vatRegistered"
        label={`${tax} registered`}
        hint={`${tax} is added to your prices only while this is on.`}
      />
      {vatRegistered && (
        <TextField
          control={control}
          name="vatNumber"
          label={`${tax} number`}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <NumberField
        control={control}
        name="defaultTaxRate"
        label={`${tax} rate`}
        suffix="%"
        read={readPercent}
      />
      {followsUkRules(currency) && (
        <SwitchField
          control={control}
          name="cisEnabled"
          label="CIS subcontractor"
          hint="Contractors take tax off your labour and pay it to HMRC."
        />
      )}
      {followsUkRules(currency) && cisEnabled && (
        <>
          <ChoiceField control={control} name="cisRate" label="CIS rate" options={CIS_RATES} />
          <TextField
            control={control}
            name="utr"
            label="UTR (optional)"
            hint="Your 10-digit tax reference. It is shown only on CIS invoices."
            inputMode="numeric"
          />
        </>
      )}

      <SectionHeading title="Getting paid" />
      <TextField
        control={control}
        name="paymentTermsDays"
        label="Payment terms"
        suffix="days"
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="bankDetails"
        label="Bank details"
        placeholder="Account name, sort code and account number"
        multiline
      />
    </>
  );
}
