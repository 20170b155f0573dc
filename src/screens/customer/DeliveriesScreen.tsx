import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DeliveriesScreen(): ReactElement {
  return <View />;
}
