import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isDay } from '@/domain/common/days';
import { radius, size } from '@/theme/metrics';
import { typeScale } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';

import { useBoxStyles } from './Field';
import type { DayInputProps } from './inputs';

export function DayInput({ label, value, invalid, onChange }: DayInputProps): ReactElement {
  const palette = usePalette();
  const styles = useBoxStyles();
  // A date that is half typed, such as the year 0002 on the way to 2027, stays here until it is whole.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);

  return (
    <View style={[styles.box, invalid && styles.invalid]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        max="2999-12-31"
        value={halfTyped ?? value}
        onChange={({ target }) => {
          setHalfTyped(isDay(target.value) ? null : target.value);
          if (isDay(target.value)) onChange(target.value);
        }}
        onBlur={() => setHalfTyped(null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: size.touch,
          padding: '0 10px 0 14px',
          border: 0,
          borderRadius: radius.field,
          background: 'transparent',
          color: palette.text,
          colorScheme: palette.dark ? 'dark' : 'light',
          fontFamily: typeScale.body.fontFamily,
          fontSize: typeScale.body.fontSize,
          outlineColor: palette.primary,
        }}
      />
    </View>
  );
}
