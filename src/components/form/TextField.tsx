import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { Text } from '@/components/Text';
import { radius, size } from '@/theme/metrics';
import { typeScale } from '@/theme/type';
import { usePalette } from '@/theme/usePalette';

import { FieldFrame, type FieldProps } from './Field';

type Passed =
  | 'placeholder'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'multiline'
  | 'selectTextOnFocus';

export interface TextFieldProps<Typed extends FieldValues>
  extends FieldProps<Typed, string>, Pick<TextInputProps, Passed> {
  /** Inside the box, before or after the text: a currency symbol or a unit. */
  prefix?: string;
  suffix?: string;
  /** Rewrites the text when the builder leaves the field. */
  tidy?: (text: string) => string;
  /** The builder typed, as against the app filling the field. */
  onTyped?: (text: string) => void;
}

const INSET = 14;
const roomFor = (affix?: string): number => INSET + (affix === undefined ? 0 : affix.length * 9 + 8);

export function TextField<Typed extends FieldValues>(props: TextFieldProps<Typed>): ReactElement {
  const { control, name, label, hint, prefix, suffix, tidy, onTyped, ...passed } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const backgroundColor = usePalette().card;

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <View>
        <TextInput
          {...passed}
          ref={ref}
          mode="outlined"
          aria-label={label}
          aria-invalid={error !== undefined}
          value={value}
          error={error !== undefined}
          maxFontSizeMultiplier={2}
          onChangeText={(text) => {
            onChange(text);
            onTyped?.(text);
          }}
          onBlur={() => {
            if (tidy && tidy(value) !== value) onChange(tidy(value));
            onBlur();
          }}
          style={[styles.input, !passed.multiline && styles.oneLine, { backgroundColor }]}
          outlineStyle={styles.outline}
          contentStyle={[
            passed.multiline ? styles.lines : styles.line,
            { paddingLeft: roomFor(prefix), paddingRight: roomFor(suffix) },
          ]}
        />
        {(prefix ?? suffix) !== undefined && (
          <View aria-hidden style={styles.affixes}>
            <Text tone="quiet" allowFontScaling={false}>
              {prefix}
            </Text>
            <Text tone="quiet" allowFontScaling={false}>
              {suffix}
            </Text>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typeScale.body.fontSize },
  oneLine: { height: size.control },
  // On iOS, Paper pads a line down to the unscaled font size, which leaves no room for large text.
  line: { paddingTop: 0, paddingBottom: 0 },
  lines: { minHeight: 88, paddingTop: INSET, paddingBottom: INSET, textAlignVertical: 'top' },
  outline: { borderRadius: radius.field },
  affixes: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: INSET,
    pointerEvents: 'none',
  },
});
