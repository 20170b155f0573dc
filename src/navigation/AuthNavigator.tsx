import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { AuthParamList } from './routes/authRoutes';

const AuthStack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator(): ReactElement {
  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="SignInCode" component={SignInCodeScreen} />
    </AuthStack.Navigator>
  );
}
