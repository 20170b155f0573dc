import type { PermissionAdapter, PermissionStatus } from '../../src/services/device';

/** Set this localStorage key to `denied` or `blocked` to play a user who refuses the camera. */
const PERMISSION_KEY = 'dropslip.cameraPermission';

function readStatus(): PermissionStatus {
  return (localStorage.getItem(PERMISSION_KEY) as PermissionStatus | null) ?? 'undetermined';
}

export const storedCameraPermission: PermissionAdapter = {
  getPermission: async () => readStatus(),
  requestPermission: async () => {
    if (readStatus() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readStatus();
  },
};
