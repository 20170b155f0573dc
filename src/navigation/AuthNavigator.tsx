import type { ReactElement } from 'react';
import { View } from 'react-native';

export function AuthNavigator(): ReactElement {
  return <View />;
}
