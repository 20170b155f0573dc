import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MembershipScreen(): ReactElement {
  return <View />;
}
