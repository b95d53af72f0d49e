import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/metrics';
import { tintFor, type Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export type Glyph = LucideIcon;

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

export function Icon({ icon: Drawn, tone = 'text', size = 20 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Drawn color={usePalette()[tone]} size={size} />
    </View>
  );
}

/** An icon on a tinted square, as a row starts with. */
export function TintedIcon({ icon, tone = 'primary', size = 40 }: Props): ReactElement {
  const backgroundColor = tintFor(tone, usePalette());
  return (
    <View style={[styles.tile, { backgroundColor, width: size, height: size }]}>
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
});
