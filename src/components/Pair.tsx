import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/theme/metrics';

const NARROWEST_HALF = 130;

/** Equal columns, which stack when the screen is narrow or the text is large. */
export function Pair({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = NARROWEST_HALF * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => child && <View style={[styles.half, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1, minWidth: 0 },
});
