import { screen } from '@testing-library/react-native';

import { buildDriverStop } from '../../testing';
import { buildTodayTask, pressControl, renderDriverApp, RUN_ROUTE, scanCode } from '../../testing/driverApp';

beforeEach(async () => {
  const stops = [buildDriverStop(1, { expected_codes: ['PK-1'] }), buildDriverStop(2, { expected_codes: ['PK-2'] })];
  await renderDriverApp({ tasks: [buildTodayTask({ stops })], routes: [RUN_ROUTE] });
  await pressControl(/Load check/);
});

test('a loaded package shows its stop number', async () => {
  await scanCode('PK-2');

  expect(screen.getByText('Stop 2')).toBeOnTheScreen();
});

test('a package of another task gives a warning', async () => {
  await scanCode('ZZ-404');

  expect(screen.getByText('Not on this task')).toBeOnTheScreen();
});

test('the run shows how much is loaded', async () => {
  await scanCode('PK-2');

  await pressControl('Done');

  expect(await screen.findByText('1 of 2 loaded')).toBeOnTheScreen();
});
