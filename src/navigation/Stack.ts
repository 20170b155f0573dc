import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AppStackParamList } from './types';

export const Stack = createNativeStackNavigator<AppStackParamList>();
