import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePermission } from '../../hooks/usePermission';
import type { PermissionStatus } from '../../services/device';
import { selectPosition } from '../../store/tracking/positionSlice';
import { createFakeAdapters, renderScreen } from '../../testing';
import { LocationPermissionNotice } from './LocationPermissionNotice';

function NoticeScreen() {
  return <LocationPermissionNotice permission={usePermission('location')} />;
}

function renderNotice(locationPermission: PermissionStatus) {
  const adapters = createFakeAdapters({ locationPermission });
  return renderScreen(NoticeScreen, { role: 'driver', adapters });
}

test('explains the permission before the system asks', async () => {
  const { adapters } = renderNotice('undetermined');
  expect(await screen.findByText('Share your location')).toBeOnTheScreen();
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('takes a fix and disappears once the permission is granted', async () => {
  const { store } = renderNotice('undetermined');
  fireEvent.press(await screen.findByRole('button', { name: 'Allow location' }));
  await waitFor(() => expect(selectPosition(store.getState())).not.toBeNull());
  expect(screen.queryByText('Share your location')).toBeNull();
});

test('offers to ask again after a denial', async () => {
  renderNotice('denied');
  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Allow location' })).toBeOnTheScreen();
});

test('opens the settings once the permission is denied for good', async () => {
  const { adapters } = renderNotice('blocked');
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(adapters.openSettings).toHaveBeenCalled();
});
