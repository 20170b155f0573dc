import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { fixedColors } from '../../theme';
import type { DevicePosition, LocationAdapter, TrackingNotice } from '../device';
import { toPermissionStatus } from './permissionStatus';

const TRACKING_TASK_NAME = 'position-tracking';
/** An older fix may be from the previous stop. */
const MAX_FALLBACK_FIX_AGE_MS = 30_000;

/** Only Android honours `timeInterval`. With no minimum distance, a parked van still reports. */
const TRACKING_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 15_000, distanceInterval: 0 };

/** iOS delivers a fix every second, and each one renders the driver's screens. This lets every fifth through. */
const MIN_FIX_INTERVAL_MS = 4500;

const listeners = new Set<(position: DevicePosition) => void | Promise<void>>();
let lastFixTimestamp = -Infinity;
let foregroundWatch: Promise<Location.LocationSubscription> | null = null;

function toDevicePosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy, timestamp };
}

async function notifyListeners(location: Location.LocationObject): Promise<void> {
  if (Math.abs(location.timestamp - lastFixTimestamp) < MIN_FIX_INTERVAL_MS) return;
  lastFixTimestamp = location.timestamp;
  await Promise.all([...listeners].map((listener) => listener(toDevicePosition(location))));
}

// A background launch runs only module-scope code, so the task must be defined here.
defineTask<{ locations?: Location.LocationObject[] } | null>(TRACKING_TASK_NAME, async ({ data }) => {
  const latestLocation = data?.locations?.at(-1);
  if (latestLocation) await notifyListeners(latestLocation);
});

function getCurrentPosition(timeoutMs: number): Promise<DevicePosition | null> {
  return new Promise((resolve) => {
    let recentPosition: DevicePosition | null = null;
    const timer = setTimeout(() => resolve(recentPosition), timeoutMs);
    const recentFix = Location.getLastKnownPositionAsync({ maxAge: MAX_FALLBACK_FIX_AGE_MS }).then(
      (location) => (recentPosition = location && toDevicePosition(location)),
      () => null,
    );
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false })
      .then(toDevicePosition, () => recentFix)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

async function startForegroundWatch(): Promise<void> {
  foregroundWatch ??= Location.watchPositionAsync(TRACKING_OPTIONS, notifyListeners);
  try {
    await foregroundWatch;
  } catch (error) {
    foregroundWatch = null;
    throw error;
  }
}

async function stopForegroundWatch(): Promise<void> {
  const watch = foregroundWatch;
  foregroundWatch = null;
  (await watch)?.remove();
}

async function startBackgroundUpdates({ title, body }: TrackingNotice): Promise<void> {
  // Android refuses to start a foreground service from the background, even one that is already running.
  const isInBackground = AppState.currentState === 'background';
  if (isInBackground && (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME))) return;
  await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
    ...TRACKING_OPTIONS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS would pause during a long stop, and resume only when the app is opened.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body, notificationColor: fixedColors.brand },
  });
}

async function stopBackgroundUpdates(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
  }
}

export const nativeLocation: LocationAdapter = {
  getPermission: async () => toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Location.requestForegroundPermissionsAsync()),
  getCurrentPosition,
  // Expo Go has no background updates.
  startTracking: (notice) => (isRunningInExpoGo() ? startForegroundWatch() : startBackgroundUpdates(notice)),
  stopTracking: () => (isRunningInExpoGo() ? stopForegroundWatch() : stopBackgroundUpdates()),
  onPosition: (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
