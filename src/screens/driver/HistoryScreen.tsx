import type { ReactElement } from 'react';
import { View } from 'react-native';

export function HistoryScreen(): ReactElement {
  return <View />;
}
