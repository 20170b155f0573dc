import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ReportsScreen(): ReactElement {
  return <View />;
}
