import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme';

/** Sets the status bar's style only while its screen is focused, since other screens stay mounted. */
export function FocusedStatusBar({ onDarkBackground = false }: { onDarkBackground?: boolean }): ReactElement | null {
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={onDarkBackground || isDark ? 'light' : 'dark'} /> : null;
}
