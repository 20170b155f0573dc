import { randomUUID } from 'expo-crypto';
import { Appearance, Linking, Platform } from 'react-native';

import type { DeviceAdapters } from '../device';
import { createPollingPushGateway } from '../pushGateway';
import { nativeCamera } from './camera';
import { nativeFiles } from './files';
import { playHaptic } from './haptics';
import { nativeLocation } from './location';
import { AndroidDateTimePicker, IosDateTimePicker } from './NativeDateTimePicker';
import { NativeSignaturePad } from './NativeSignaturePad';
import { selectMapView } from './selectMapView';
import { secureTokenStorage } from './tokenStorage';

export const nativeAdapters: DeviceAdapters = {
  MapView: selectMapView(),
  SignaturePad: NativeSignaturePad,
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  camera: nativeCamera,
  location: nativeLocation,
  tokenStorage: secureTokenStorage,
  files: nativeFiles,
  createId: randomUUID,
  playHaptic,
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  createPushGateway: createPollingPushGateway,
};
