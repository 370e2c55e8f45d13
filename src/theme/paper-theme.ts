import { StyleSheet } from 'react-native';
import { DefaultTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type Colors, darkColors, lightColors } from './colors';
import { typography } from './typography';

type AppTheme = MD3Theme & { tokens: Colors };

// Paper's Babel plugin cannot rewrite MD3LightTheme or MD3DarkTheme: importing either bundles all of Paper and its icon font.
function createTheme(tokens: Colors, isDark: boolean): AppTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    tokens,
    fonts: { ...DefaultTheme.fonts, ...typography, default: typography.body },
    colors: {
      ...DefaultTheme.colors,
      primary: tokens.primary,
      onPrimary: tokens.onPrimary,
      background: tokens.page,
      surface: tokens.card,
      surfaceVariant: tokens.track,
      onSurface: tokens.text,
      onSurfaceVariant: tokens.muted,
      outline: tokens.fieldBorder,
      outlineVariant: tokens.hairline,
      error: tokens.error,
      backdrop: tokens.backdrop,
    },
  };
}

export const THEMES = { light: createTheme(lightColors, false), dark: createTheme(darkColors, true) };

export function useColors(): Colors {
  return useTheme<AppTheme>().tokens;
}

/** Returns a hook that yields the style sheet of the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(defineStyles: (colors: Colors) => Styles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles(): Styles {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
