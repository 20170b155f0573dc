import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice, type PermissionStatus } from '../services/device';

export type Permission = {
  /** Null until the first check has finished. */
  status: PermissionStatus | null;
  checkPermission(): void;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};

/** Checks again on every return to the foreground, since the user may have changed the system settings. */
export function usePermission(feature: 'camera' | 'location'): Permission {
  const device = useDevice();
  const adapter = device[feature];
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const checkPermission = useCallback(() => void adapter.getPermission().then(setStatus), [adapter]);

  useEffect(() => {
    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [checkPermission]);

  const requestPermission = useCallback(async () => {
    const requestedStatus = await adapter.requestPermission();
    setStatus(requestedStatus);
    return requestedStatus;
  }, [adapter]);

  return { status, checkPermission, requestPermission, openSettings: device.openSettings };
}
