import type { ReactElement } from 'react';
import { View } from 'react-native';

export function TaskListScreen(): ReactElement {
  return <View />;
}
