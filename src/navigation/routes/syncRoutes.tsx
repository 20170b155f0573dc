import { SyncScreen } from '../../screens/driver/SyncScreen';
import { Stack } from '../Stack';

export type SyncParamList = {
  Sync: undefined;
};

export const syncRoutes = <Stack.Screen name="Sync" component={SyncScreen} />;
