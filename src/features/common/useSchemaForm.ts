import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

type Schema<Typed, Values> = z.ZodType<Values, Typed>;

/** `Typed` is what the inputs hold, and `Values` what it means. Give a function where one input sets another's rule. */
export function useSchemaForm<Typed extends FieldValues, Values>(
  schema: Schema<Typed, Values> | ((typed: Typed) => Schema<Typed, Values>),
  startingValues: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Values> {
  return useForm<Typed, unknown, Values>({
    defaultValues: startingValues as DefaultValues<Typed>,
    resolver: (typed, context, options) =>
      zodResolver(typeof schema === 'function' ? schema(typed) : schema)(typed, context, options),
  });
}
