import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PeopleScreen(): ReactElement {
  return <View />;
}
