import { act, fireEvent, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../services/device';
import { createFakeAdapters } from '../../testing';
import { pressControl, renderStopScreen, scanCode, type DriverApp } from '../../testing/driverApp';

async function renderScanner(cameraPermission: PermissionStatus = 'granted'): Promise<DriverApp> {
  const adapters = createFakeAdapters({ cameraPermission });
  const app = await renderStopScreen({ stop: { expected_codes: ['PK-1', 'PK-2'] }, adapters });
  await pressControl('Scan');
  return app;
}

test('an expected code is ticked', async () => {
  const { adapters } = await renderScanner();

  await scanCode('pk-1 ');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(adapters.playHaptic).toHaveBeenLastCalledWith('success');
});

test('a foreign code gives a warning, and is saved', async () => {
  const app = await renderScanner();

  await scanCode('ZZ-404');

  expect(screen.getByText('ZZ-404 is not on this task.')).toBeOnTheScreen();
  expect(app.adapters.playHaptic).toHaveBeenLastCalledWith('warning');
  expect(app.getSavedActions()).toMatchObject([{ scan: { code: 'ZZ-404', matched_code: null } }]);
});

test('a code of another stop says whose it is', async () => {
  await renderScanner();

  await scanCode('PK-9');

  expect(screen.getByText('PK-9 belongs to stop 2, Recipient 2.')).toBeOnTheScreen();
});

test('a package scanned twice is counted once', async () => {
  await renderScanner();
  await scanCode('PK-1');

  await scanCode('PK-1');

  expect(screen.getByText('Already scanned')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('the torch is switched on', async () => {
  const { adapters } = await renderScanner();

  await pressControl('Turn the torch on');

  expect(screen.UNSAFE_getByType(adapters.camera.ScannerView).props.isTorchOn).toBe(true);
});

test('the system asks for the camera only after the explanation', async () => {
  const { adapters } = await renderScanner('undetermined');
  expect(adapters.camera.requestPermission).not.toHaveBeenCalled();

  await pressControl('Allow camera');

  expect(screen.getByTestId('scanner')).toBeOnTheScreen();
});

test('with the camera denied, a code can be typed', async () => {
  await renderScanner('denied');
  await pressControl('Type a code');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Package code'), 'PK-2'));

  await pressControl('Add code');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('with the camera denied for good, only the settings are offered', async () => {
  await renderScanner('blocked');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Allow camera' })).toBeNull();
});
