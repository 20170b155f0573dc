import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DriverTasksScreen(): ReactElement {
  return <View />;
}
