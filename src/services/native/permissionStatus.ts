import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../device';

export function toPermissionStatus({ granted, status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
