import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../testing';
import { pressControl, renderDriverApp, RUN_ROUTE, type DriverApp } from '../../../testing/driverApp';

async function goToFirstStop(): Promise<DriverApp> {
  const adapters = createFakeAdapters({ locationPermission: 'undetermined' });
  const app = await renderDriverApp({ routes: [RUN_ROUTE], adapters });
  await pressControl('Go to this stop, 1 Alder Street');
  return app;
}

test('the first stop of a task explains the location permission before the system asks', async () => {
  const { adapters } = await goToFirstStop();
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();

  await pressControl('Allow location');

  expect(adapters.location.requestPermission).toHaveBeenCalledTimes(1);
});

test('a driver who declines the location permission still goes to the stop', async () => {
  const app = await goToFirstStop();

  await pressControl('Not now');

  expect(app.getSavedActions()).toMatchObject([{ type: 'stop_underway' }]);
});

test('a later stop does not ask again', async () => {
  await goToFirstStop();
  await pressControl('Not now');
  await pressControl('Choose another stop');

  await pressControl('Go to this stop, 2 Alder Street');

  expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
});

test("the run's location notice disappears once the permission is granted", async () => {
  await goToFirstStop();

  await pressControl('Allow location');

  expect(screen.queryByText('Share your location')).toBeNull();
});
