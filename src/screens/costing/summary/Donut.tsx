import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

export interface Slice {
  /** From 0 to 1. */
  share: number;
  colour: string;
}

const SIZE = 96;
const THICKNESS = 16;
const MIDDLE = SIZE / 2;
const RADIUS = (SIZE - THICKNESS) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// Neighbouring greens are close, so a gap shows where one ends.
const GAP = 3;

/** Clockwise from the top. It is hidden from screen readers, which read the labels beside it. */
export function Donut({ slices }: { slices: readonly Slice[] }): ReactElement {
  const gap = slices.length > 1 ? GAP : 0;
  const turnsBefore = (at: number): number => slices.slice(0, at).reduce((sum, { share }) => sum + share, 0);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        {slices.map(({ share, colour }, at) => (
          <Circle
            key={colour}
            cx={MIDDLE}
            cy={MIDDLE}
            r={RADIUS}
            fill="none"
            stroke={colour}
            strokeWidth={THICKNESS}
            strokeDasharray={[Math.max(1, share * CIRCUMFERENCE - gap), CIRCUMFERENCE]}
            transform={`rotate(${turnsBefore(at) * 360 - 90} ${MIDDLE} ${MIDDLE})`}
          />
        ))}
      </Svg>
    </View>
  );
}
