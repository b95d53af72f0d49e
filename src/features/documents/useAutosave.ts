import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { failureOf } from '@/domain/common/refusal';

const PAUSE_MS = 250;

/** Saves what a form holds at each pause in typing. It gives the reason when the last try failed. */
export function useAutosave<Typed extends FieldValues, Values>(
  form: UseFormReturn<Typed, unknown, Values>,
  save: (typed: Typed) => Promise<unknown>,
): string | null {
  const [problem, setProblem] = useState<string | null>(null);
  const saveNow = useEffectEvent(() =>
    save(form.getValues()).then(
      () => setProblem(null),
      (error: unknown) => setProblem(`Not saved yet. ${failureOf(error).message}`),
    ),
  );

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lastSeen = JSON.stringify(form.getValues());
    const stop = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const seen = JSON.stringify(values);
        if (seen === lastSeen) return;
        lastSeen = seen;
        clearTimeout(timer);
        timer = setTimeout(saveNow, PAUSE_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [form]);

  return problem;
}
