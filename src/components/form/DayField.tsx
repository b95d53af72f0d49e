import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Day } from '@/domain/common/types';

import { DayInput } from './DayInput';
import { FieldFrame, type FieldProps } from './Field';

interface Props<Typed extends FieldValues> extends FieldProps<Typed, Day> {
  /** The builder chose, as against the app filling the field. */
  onChosen?: (day: Day) => void;
}

export function DayField<Typed extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChosen,
}: Props<Typed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DayInput
        label={label}
        value={field.value}
        invalid={fieldState.invalid}
        onChange={(day) => {
          field.onChange(day);
          onChosen?.(day);
        }}
      />
    </FieldFrame>
  );
}
