import { randomUUID } from 'node:crypto';

import type { DeviceAdapters, DevicePosition, PermissionAdapter, PermissionStatus } from '../services/device';
import { createFakePushGateway, type FakePushGateway } from '../../dev/standIns/fakePushGateway';
import { FakeCameraView, FakeDateTimePicker, FakeMapView, FakeScannerView, FakeSignaturePad } from './fakeDeviceViews';

export const FAKE_POSITION = { lat: 38.9072, lng: -77.0369, accuracyMeters: 5 };

export type FakeAdapters = DeviceAdapters & {
  pushGateway: FakePushGateway;
  /** Delivers a tracked fix to the `location.onPosition` listeners. */
  emitPosition(position: DevicePosition): Promise<void>;
};

type FakeAdapterOptions = { cameraPermission?: PermissionStatus; locationPermission?: PermissionStatus };

/** A request turns `undetermined` into `granted`, and leaves any other status as it is. */
function createFakePermission(initialStatus: PermissionStatus): PermissionAdapter {
  let status = initialStatus;
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => (status = status === 'undetermined' ? 'granted' : status)),
  };
}

/** In-memory adapters whose functions are all Jest mocks; wrap one in `jest.mocked` to change its result. */
export function createFakeAdapters({
  cameraPermission = 'granted',
  locationPermission = 'granted',
}: FakeAdapterOptions = {}): FakeAdapters {
  let token: string | null = null;
  const mediaNames = new Set<string>();
  const positionListeners = new Set<(position: DevicePosition) => void | Promise<void>>();
  const locationAccess = createFakePermission(locationPermission);
  const pushGateway = createFakePushGateway();

  return {
    MapView: FakeMapView,
    SignaturePad: FakeSignaturePad,
    DateTimePicker: FakeDateTimePicker,
    camera: { ...createFakePermission(cameraPermission), ScannerView: FakeScannerView, CameraView: FakeCameraView },
    location: {
      ...locationAccess,
      getCurrentPosition: jest.fn(async () =>
        (await locationAccess.getPermission()) === 'granted' ? { ...FAKE_POSITION, timestamp: Date.now() } : null,
      ),
      startTracking: jest.fn(async () => undefined),
      stopTracking: jest.fn(async () => undefined),
      onPosition: jest.fn((listener) => {
        positionListeners.add(listener);
        return () => void positionListeners.delete(listener);
      }),
    },
    tokenStorage: {
      readToken: jest.fn(async () => token),
      writeToken: jest.fn(async (newToken) => void (token = newToken)),
      deleteToken: jest.fn(async () => void (token = null)),
    },
    files: {
      saveMedia: jest.fn(async (_sourceUri, name) => void mediaNames.add(name)),
      getMediaUri: jest.fn((name) => (mediaNames.has(name) ? `file:///documents/${name}` : null)),
      deleteMedia: jest.fn(async (name) => void mediaNames.delete(name)),
      appendFormPart: jest.fn(async (form, fieldName, file) => form.append(fieldName, file.uri)),
      pickDocument: jest.fn(async () => null),
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    createId: jest.fn((): string => randomUUID()),
    playHaptic: jest.fn(),
    openUrl: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    setAppearance: jest.fn(),
    createPushGateway: jest.fn(() => pushGateway),
    pushGateway,
    emitPosition: async (position) =>
      void (await Promise.all([...positionListeners].map((listener) => listener(position)))),
  };
}
