import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from './ThemeProvider';
import { fontFamilies } from './typography';

const fonts: NavigationTheme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: '400' },
  medium: { fontFamily: fontFamilies.semibold, fontWeight: '400' },
  bold: { fontFamily: fontFamilies.semibold, fontWeight: '400' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: '400' },
};

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.secondary,
      },
    }),
    [isDark, colors],
  );
}
