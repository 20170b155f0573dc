import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../../src/services/device';
import { createPollingPushGateway } from '../../src/services/pushGateway';
import { browserFiles } from './browserFiles';
import { browserLocation } from './browserLocation';
import { CanvasSignaturePad } from './CanvasSignaturePad';
import { DrawnCameraView } from './DrawnCameraView';
import { InputDateTimePicker } from './InputDateTimePicker';
import { showSystemNotice } from './showSystemNotice';
import { storedCameraPermission } from './storedCameraPermission';
import { StreetMap } from './StreetMap';
import { TypedScannerView } from './TypedScannerView';

const TOKEN_KEY = 'dropslip.token';

export const standInAdapters: DeviceAdapters = {
  MapView: StreetMap,
  SignaturePad: CanvasSignaturePad,
  DateTimePicker: InputDateTimePicker,
  camera: { ...storedCameraPermission, ScannerView: TypedScannerView, CameraView: DrawnCameraView },
  location: browserLocation,
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  files: browserFiles,
  createId: randomUUID,
  // A browser has no haptic engine.
  playHaptic: () => undefined,
  openUrl: async (url) => showSystemNotice('A phone opens', url),
  openSettings: async () => showSystemNotice('A phone opens', 'the app’s permission settings'),
  createPushGateway: createPollingPushGateway,
};
