import type { DevicePosition, LocationAdapter, PermissionStatus } from '../../src/services/device';

const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

/** A browser reports only changes of position, while a phone keeps reporting when it stands still. */
const TRACKING_INTERVAL_MS = 5000;

const listeners = new Set<(position: DevicePosition) => unknown>();
let trackingTimer: number | undefined;

async function getPermission(): Promise<PermissionStatus> {
  return STATUS_BY_STATE[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

function readPosition(timeoutMs: number): Promise<DevicePosition | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyMeters: coords.accuracy,
          timestamp: Date.now(),
        }),
      () => resolve(null),
      { timeout: timeoutMs, maximumAge: 0 },
    );
  });
}

async function getCurrentPosition(timeoutMs: number): Promise<DevicePosition | null> {
  return (await getPermission()) === 'granted' ? readPosition(timeoutMs) : null;
}

async function reportPosition(): Promise<void> {
  const position = await getCurrentPosition(TRACKING_INTERVAL_MS);
  if (position) listeners.forEach((listener) => listener(position));
}

export const browserLocation: LocationAdapter = {
  getPermission,
  requestPermission: async () => {
    // Asking for a position is the only way to make a browser show its prompt.
    await readPosition(TRACKING_INTERVAL_MS);
    const status = await getPermission();
    return status === 'undetermined' ? 'denied' : status;
  },
  getCurrentPosition,
  startTracking: async () => {
    trackingTimer ??= window.setInterval(reportPosition, TRACKING_INTERVAL_MS);
    void reportPosition();
  },
  stopTracking: async () => {
    window.clearInterval(trackingTimer);
    trackingTimer = undefined;
  },
  onPosition: (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
