import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Chips, type Option } from '@/components/Chips';

import { FieldFrame, type FieldProps } from './Field';
import type { PickerInputProps } from './inputs';
import { PickerInput } from './PickerInput';

interface Props<Typed extends FieldValues, Value> extends FieldProps<Typed, Value> {
  options: readonly Option<Value>[];
  /** Uses the phone's own picker in place of chips, for a long list or a choice that is seldom changed. */
  picker?: boolean;
  /** The builder chose, as against the app filling the field. */
  onChosen?: (value: Value) => void;
}

export function ChoiceField<Typed extends FieldValues, Value extends string | number>(
  props: Props<Typed, Value>,
): ReactElement {
  const { control, name, label, hint, options, picker, onChosen } = props;
  const { field, fieldState } = useController({ control, name });
  const Input: (input: PickerInputProps<Value>) => ReactElement = picker ? PickerInput : Chips;

  function choose(value: Value): void {
    field.onChange(value);
    onChosen?.(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Input label={label} options={options} value={field.value} onChange={choose} />
    </FieldFrame>
  );
}
