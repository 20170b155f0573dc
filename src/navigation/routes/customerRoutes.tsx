import { DeliveryDetailScreen } from '../../screens/customer/DeliveryDetailScreen';
import { Stack } from '../Stack';

export type CustomerParamList = {
  DeliveryDetail: { stopId: string };
};

export const customerRoutes = <Stack.Screen name="DeliveryDetail" component={DeliveryDetailScreen} />;
