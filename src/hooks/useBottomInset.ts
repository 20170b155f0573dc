import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The bottom safe-area inset that a screen must add itself. A tab bar already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : insets.bottom;
}
