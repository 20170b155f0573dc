import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';
import { fontFamilies } from './typography';

// Each Inter weight is its own family, so a `fontWeight` above 400 would synthesise a second bold.
const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular, fontWeight: '400', letterSpacing: 0 } });

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.onPrimaryContainer,
      secondary: colors.secondary,
      onSecondary: colors.onSecondary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.secondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onDanger,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}
