import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { currencySymbol } from '@/domain/common/currency';
import { toMajor } from '@/domain/common/money';
import { readAmount, type Reading } from '@/domain/common/typed';
import type { Currency, Decimal } from '@/domain/common/types';

import { TextField, type TextFieldProps } from './TextField';

/** On leaving the field, it shows the number as `read` took it. Text that cannot be read stays as typed. */
export function NumberField<Typed extends FieldValues>({
  read,
  ...field
}: TextFieldProps<Typed> & { read: (text: string) => Reading<Decimal> }): ReactElement {
  function tidy(text: string): string {
    const reading = read(text);
    return reading.ok ? reading.value : text;
  }
  return <TextField inputMode="decimal" selectTextOnFocus tidy={tidy} {...field} />;
}

export function AmountField<Typed extends FieldValues>({
  currency,
  ...field
}: TextFieldProps<Typed> & { currency: Currency }): ReactElement {
  function read(text: string): Reading<Decimal> {
    const reading = readAmount(text, currency);
    return reading.ok ? { ok: true, value: toMajor(reading.value, currency) } : reading;
  }
  return <NumberField prefix={currencySymbol(currency)} read={read} {...field} />;
}
