import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/feedback/Sheet';
import { usePalette } from '@/theme/usePalette';

import { ChooserBox } from './Field';
import type { PickerInputProps } from './inputs';

/** The picker on iOS is a wheel, too tall to sit in a form. */
export function PickerInput<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PickerInputProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const color = usePalette().text;
  const close = (): void => setOpen(false);
  const shown = options.find((option) => option.value === value)?.label ?? null;
  return (
    <>
      <ChooserBox label={label} value={shown} icon={ChevronDown} onPress={() => setOpen(true)} />
      <Sheet title={label} visible={open} onDismiss={close} footer={<Button label="Done" onPress={close} />}>
        <Picker
          testID="picker-wheel"
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={onChange}
          itemStyle={{ color }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}
