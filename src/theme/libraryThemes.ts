import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES, PALETTES, type ThemeName } from './tokens';

const BACKDROP_COLOR = 'rgba(10, 9, 20, 0.6)';

export function createPaperTheme(themeName: ThemeName): MD3Theme {
  const palette = PALETTES[themeName];
  const inversePalette = PALETTES[themeName === 'dark' ? 'light' : 'dark'];
  const baseTheme = themeName === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: palette.accent,
      onPrimary: palette.page,
      primaryContainer: palette.accentFill,
      onPrimaryContainer: palette.onAccent,
      secondaryContainer: palette.fill,
      onSecondaryContainer: palette.ink,
      background: palette.page,
      onBackground: palette.ink,
      surface: palette.page,
      onSurface: palette.ink,
      surfaceVariant: palette.fill,
      onSurfaceVariant: palette.quiet,
      surfaceDisabled: palette.outline,
      onSurfaceDisabled: palette.quiet,
      inverseSurface: inversePalette.fill,
      inverseOnSurface: inversePalette.ink,
      inversePrimary: inversePalette.accent,
      outline: palette.outline,
      outlineVariant: palette.outline,
      error: palette.coral,
      backdrop: BACKDROP_COLOR,
      elevation: {
        level0: 'transparent',
        level1: palette.page,
        level2: palette.page,
        level3: palette.page,
        level4: palette.page,
        level5: palette.page,
      },
    },
  };
}

export function createNavigationTheme(themeName: ThemeName): NavigationTheme {
  const palette = PALETTES[themeName];
  const font = { fontFamily: FONT_FAMILIES.regular, fontWeight: '400' } as const;
  return {
    dark: themeName === 'dark',
    fonts: { ...DefaultTheme.fonts, regular: font, medium: font },
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.page,
      text: palette.ink,
      border: palette.outline,
      notification: palette.coral,
    },
  };
}
