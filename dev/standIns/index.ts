import { randomUUID } from 'expo-crypto';

import { PlotMap } from '../../src/components/maps/PlotMap';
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
/** `off` shows the map of an Android build that has no Google key. */
const MAP_TILES_KEY = 'dropslip.mapTiles';

export const standInAdapters: DeviceAdapters = {
  MapView: localStorage.getItem(MAP_TILES_KEY) === 'off' ? PlotMap : StreetMap,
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
  setAppearance: (appearance) => {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  },
  createPushGateway: createPollingPushGateway,
};
