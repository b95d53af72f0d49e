import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palette';
import { typeScale } from './type';

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  const { card } = palette;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: typeScale.body.fontFamily, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      background: palette.page,
      surface: card,
      surfaceVariant: palette.tint,
      onSurface: palette.text,
      onSurfaceVariant: palette.quiet,
      outline: palette.fieldBorder,
      outlineVariant: palette.hairline,
      error: palette.danger,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette.dark,
    colors: {
      primary: palette.primary,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
      notification: palette.danger,
    },
  };
}
