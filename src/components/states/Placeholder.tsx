import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { glideTo } from '@/theme/glide';
import { radius, space } from '@/theme/metrics';
import { motion } from '@/theme/motion';
import { usePalette } from '@/theme/usePalette';

/** Pulsing blocks that stand where figures will be. It starts unseen, so that a quick load does not flash. */
export function Placeholder({ rows = 3, height = 64 }: { rows?: number; height?: number }): ReactElement {
  const backgroundColor = usePalette().hairline;
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fadeTo = (strength: number): Animated.CompositeAnimation =>
      glideTo(opacity, strength, motion.pulse);
    const pulse = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(0.3)]), {
      iterations: -1,
      resetBeforeIteration: false,
    });
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.rows, { opacity }]}>
      {Array.from({ length: rows }, (_unused, row) => (
        <View key={row} style={[styles.block, { height, backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm }, block: { borderRadius: radius.field } });
