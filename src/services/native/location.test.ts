import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { nativeLocation } from './location';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const NOTICE = { title: 'Task in progress', body: 'Your position is shared.' };
const runTrackingTask = jest.mocked(defineTask).mock.calls[0]?.[1];

function buildLocation(latitude: number, timestamp = 1000): Location.LocationObject {
  const unknownValues = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { coords: { latitude, longitude: 2, accuracy: 5, ...unknownValues }, timestamp };
}

async function getPositionWithNoFix(): Promise<unknown> {
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));
  const position = nativeLocation.getCurrentPosition(5000);
  await jest.advanceTimersByTimeAsync(5000);
  return position;
}

async function deliverFixes(locations: Location.LocationObject[]): Promise<void> {
  const executionInfo = { eventId: '1', taskName: 'position-tracking' };
  await runTrackingTask?.({ data: { locations }, error: null, executionInfo });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
});

test('a fresh fix wins over the last known one', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildLocation(47));
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildLocation(48));

  expect(await nativeLocation.getCurrentPosition(5000)).toEqual({
    lat: 48,
    lng: 2,
    accuracyMeters: 5,
    timestamp: 1000,
  });
});

test('no fix within the timeout gives null', async () => {
  expect(await getPositionWithNoFix()).toBeNull();
});

test('a recent fix stands in when no fresh one arrives', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildLocation(47));

  expect(await getPositionWithNoFix()).toMatchObject({ lat: 47 });
});

test('a denied permission gives null instead of an error', async () => {
  jest.mocked(Location.getLastKnownPositionAsync).mockRejectedValue(new Error('not authorized'));
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('not authorized'));

  expect(await nativeLocation.getCurrentPosition(5000)).toBeNull();
});

test('tracking runs as a foreground service that iOS never pauses', async () => {
  await nativeLocation.startTracking(NOTICE);

  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: NOTICE.title, notificationBody: NOTICE.body },
  });
});

test('the background task delivers only the latest fix of a batch', async () => {
  const listener = jest.fn();
  const removeListener = nativeLocation.onPosition(listener);

  await deliverFixes([buildLocation(47), buildLocation(48)]);
  removeListener();

  expect(listener.mock.calls).toEqual([[expect.objectContaining({ lat: 48 })]]);
});

test('a fix each second, as on iOS, reaches the listeners every 5 s', async () => {
  const latitudes: number[] = [];
  const removeListener = nativeLocation.onPosition(({ lat }) => void latitudes.push(lat));

  for (let second = 60; second <= 70; second++) await deliverFixes([buildLocation(second, second * 1000)]);
  removeListener();

  expect(latitudes).toEqual([60, 65, 70]);
});

test('stopping ends the tracking that an earlier run started', async () => {
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);

  await nativeLocation.stopTracking();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('in Expo Go, repeated starts share one foreground watch that stopping removes', async () => {
  const subscription = { remove: jest.fn() };
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  jest.mocked(Location.watchPositionAsync).mockResolvedValue(subscription);

  await Promise.all([nativeLocation.startTracking(NOTICE), nativeLocation.startTracking(NOTICE)]);
  await nativeLocation.stopTracking();

  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
