import { PermissionStatus } from 'expo';

import { toPermissionStatus } from './permissionStatus';

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'undetermined'],
  [PermissionStatus.DENIED, true, 'denied'],
  [PermissionStatus.DENIED, false, 'blocked'],
])('%s with canAskAgain %s is %s', (status, canAskAgain, expected) => {
  const granted = status === PermissionStatus.GRANTED;

  expect(toPermissionStatus({ status, granted, canAskAgain, expires: 'never' })).toBe(expected);
});
