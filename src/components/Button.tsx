import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import type { Palette, Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import type { Task } from './feedback/context';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Look = 'filled' | 'tinted' | 'outlined' | 'plain' | 'danger';

interface ButtonProps {
  label: string;
  onPress: Task;
  /** One filled button on a screen: its main action. */
  look?: Look;
  icon?: Glyph;
  disabled?: boolean;
  /** A fuller name for screen readers, such as "Add labour" for "Add". */
  spokenLabel?: string;
}

function coloursOf(look: Look, palette: Palette): { fill: string; ink: string; edge?: string } {
  return {
    filled: { fill: palette.primary, ink: palette.onPrimary },
    tinted: { fill: palette.tint, ink: palette.primary, edge: palette.hairline },
    outlined: { fill: 'transparent', ink: palette.text, edge: palette.fieldBorder },
    plain: { fill: 'transparent', ink: palette.primary },
    danger: { fill: palette.danger, ink: palette.onDanger },
  }[look];
}

export function Button({
  label,
  onPress,
  look = 'filled',
  icon: Drawn,
  disabled,
  spokenLabel,
}: ButtonProps): ReactElement {
  const { fill, ink, edge = 'transparent' } = coloursOf(look, usePalette());
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      startResting
      aria-label={spokenLabel ?? label}
      style={[styles.button, look === 'plain' && styles.plain, { backgroundColor: fill, borderColor: edge }]}
    >
      {(working) => (
        <>
          {(working || Drawn) && (
            <View aria-hidden>
              {Drawn && !working ? <Drawn color={ink} size={18} /> : <ActivityIndicator color={ink} />}
            </View>
          )}
          <Text variant="strong" centred style={[styles.label, { color: ink }]}>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

interface IconButtonProps {
  icon: Glyph;
  /** Its name for screen readers. */
  label: string;
  onPress: Task;
  tone?: Tone;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton({ icon, label, tone, ...rest }: IconButtonProps): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} style={styles.iconButton}>
      <Icon icon={icon} tone={tone} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  iconButton: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
