import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LiveMapScreen(): ReactElement {
  return <View />;
}
