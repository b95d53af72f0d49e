import { z } from 'zod';

import { isCurrency } from '@/domain/common/currency';
import { isDay } from '@/domain/common/days';
import { MAX_TEXT_LENGTH } from '@/domain/common/limits';
import { readAmount, type Reading } from '@/domain/common/typed';
import type { Currency, Day, Id, Minor } from '@/domain/common/types';
import { formatNumber } from '@/lib/common/format';

/** A rule for one input: typed text in, the value that it means out. */
export type Field<Value> = z.ZodType<Value, string>;

export function optionalText(longest = MAX_TEXT_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .max(longest, `Keep this to ${formatNumber(longest)} characters or fewer.`);
}

export function requiredText(whenEmpty: string): z.ZodString {
  return optionalText().min(1, whenEmpty);
}

/** Wraps one of the readers in `domain/common/typed`. */
export function typed<Value>(read: (text: string) => Reading<Value>): Field<Value> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue(reading.message);
    return z.NEVER;
  });
}

export function amount(currency: Currency): Field<Minor> {
  return typed((text) => readAmount(text, currency));
}

/** Left empty, it is 0. */
export function optionalAmount(currency: Currency): Field<Minor> {
  return typed((text) => readAmount(text.trim() === '' ? '0' : text, currency));
}

export function currencyCode(): Field<Currency> {
  return z.string().refine(isCurrency, 'Choose a currency.');
}

export function day(): Field<Day> {
  return z.string().refine(isDay, 'Choose a date.');
}

export function chosen(whenEmpty: string): z.ZodType<Id, Id | null> {
  return z
    .string()
    .nullable()
    .pipe(z.string({ error: whenEmpty }));
}

export function email(): Field<string> {
  return optionalText().regex(
    /^([^\s@]+@[^\s@.]+(\.[^\s@.]+)+)?$/,
    'Enter an email address, like name@example.com.',
  );
}

export function phone(): Field<string> {
  return optionalText().refine(
    (text) => text === '' || text.replace(/\D/g, '').length >= 5,
    'Enter a phone number, like 07700 900123.',
  );
}

/** A record as its form holds it, with the named values as typed text. */
export type AsTyped<Values, Keys extends keyof Values> = Omit<Values, Keys> & Record<Keys, string>;
