import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme, type Theme } from './themes';

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
