import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { PlotMap } from '../../components/maps/PlotMap';
import type { DeviceAdapters } from '../device';
import { NativeMapView } from './NativeMapView';

/** Google's map view crashes the app when it mounts without a key. Apple's needs none. */
export function selectMapView(): DeviceAdapters['MapView'] {
  const isKeyMissing = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey;
  return isKeyMissing ? PlotMap : NativeMapView;
}
