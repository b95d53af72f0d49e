import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { DARK, LIGHT, type Palette } from './palette';

/** One listener to the phone's light or dark setting fills this, which is cheaper than one in every row. */
export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet once for each palette, and returns the hook that picks between them. */
export function themedStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const [light, dark] = [StyleSheet.create(build(LIGHT)), StyleSheet.create(build(DARK))];
  return function useStyles() {
    return usePalette().dark ? dark : light;
  };
}
