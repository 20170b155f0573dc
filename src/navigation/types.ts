import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MemberReference, TaskStatus } from '../store/api';
import type { AccountParamList } from './routes/accountRoutes';
import type { CustomerParamList } from './routes/customerRoutes';
import type { DispatchParamList } from './routes/dispatchRoutes';
import type { DriverParamList } from './routes/driverRoutes';
import type { EditorParamList } from './routes/editorRoutes';
import type { ImportParamList } from './routes/importRoutes';
import type { SyncParamList } from './routes/syncRoutes';

export type TabParamList = {
  Tasks: { date?: string; status?: TaskStatus; driver?: MemberReference } | undefined;
  Live: undefined;
  Reports: undefined;
  People: undefined;
  DriverTasks: undefined;
  History: undefined;
  Deliveries: undefined;
  Settings: undefined;
};

/** The routes of every role. `MemberNavigator` registers only those of the signed-in member's role. */
export type AppStackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  CustomerParamList &
  DispatchParamList &
  DriverParamList &
  EditorParamList &
  ImportParamList &
  SyncParamList;

export type AppScreenProps<RouteName extends keyof AppStackParamList> = NativeStackScreenProps<
  AppStackParamList,
  RouteName
>;

declare global {
  // React Navigation reads this interface to type `useNavigation()`, and merging it takes a namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends AppStackParamList {}
  }
}
