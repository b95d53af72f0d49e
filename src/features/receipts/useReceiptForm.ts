import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { Category, ReceiptDetails, ReceiptReading } from '@/domain/receipts/types';
import { useBusiness } from '@/features/business/queries';
import { useSchemaForm } from '@/features/common/useSchemaForm';

import { readInto, receiptSchema, type ReceiptForm } from './forms';
import { useLastCategoryQuery } from './queries';

type Name = keyof ReceiptForm;

interface FillableForm {
  form: UseFormReturn<ReceiptForm, unknown, ReceiptDetails>;
  /** Puts what was read in the fields that the builder has left alone. */
  fill: (reading: ReceiptReading | null) => void;
  /** The builder's own values, as against those that the app filled in. */
  entered: () => Partial<ReceiptForm>;
}

/** `own` are the starting values that came from the builder, which nothing replaces. */
export function useReceiptForm(blank: ReceiptForm, own: Partial<ReceiptForm>): FillableForm {
  const { currency } = useBusiness();
  const form = useSchemaForm(receiptSchema(currency), { ...blank, ...own });
  const touched = useRef(new Set(Object.keys(own).filter((name) => own[name as Name] !== '') as Name[]));
  const [readCategory, setReadCategory] = useState<Category | null>(null);

  // Only a change that comes from an input has a type.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && touched.current.add(name as Name),
      }),
    [form],
  );

  const supplier = useWatch({ control: form.control, name: 'supplier' }).trim();
  const lastUsed = useLastCategoryQuery(supplier || skipToken).currentData;
  const suggested = lastUsed ?? readCategory ?? blank.category;
  useEffect(() => {
    if (!touched.current.has('category')) form.setValue('category', suggested);
  }, [form, suggested]);

  function entered(): Partial<ReceiptForm> {
    return Object.fromEntries([...touched.current].map((name) => [name, form.getValues(name)]));
  }

  function fill(reading: ReceiptReading | null): void {
    const values = readInto(reading, {
      startingDate: blank.date,
      enteredTotal: entered().totalMinor,
      currency,
    });
    for (const name of Object.keys(values) as (keyof typeof values)[]) {
      if (touched.current.has(name)) continue;
      form.setValue(name, values[name], { shouldValidate: form.getFieldState(name).invalid });
    }
    setReadCategory(reading?.category ?? null);
  }

  return { form, fill, entered };
}
