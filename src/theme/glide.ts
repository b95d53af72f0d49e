import { Animated, Platform } from 'react-native';

import { motion } from './motion';

export function glideTo(
  value: Animated.Value,
  toValue: number,
  duration = motion.overlay,
): Animated.CompositeAnimation {
  return Animated.timing(value, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });
}
