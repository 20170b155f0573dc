import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
};

export type AuthScreenProps<RouteName extends keyof AuthParamList> = NativeStackScreenProps<AuthParamList, RouteName>;
