import { screen } from '@testing-library/react-native';

import type { DriverActions } from '../../hooks/useDriverActions';
import { buildDriverStop, createFakeAdapters, FAKE_SIGNATURE_URI } from '../../testing';
import { buildTodayTask, pressControl, renderStopScreen, reportFailure } from '../../testing/driverApp';

function saveSignature(actions: DriverActions): Promise<unknown> {
  return actions.saveReceipt('stop-1', { mode: 'signature', receiverName: 'Mei Chen', imageUri: FAKE_SIGNATURE_URI });
}

test('no receipt is offered before Arrive', async () => {
  await renderStopScreen({ isArrived: false });

  expect(screen.getByRole('button', { name: 'Arrive' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Signature' })).toBeNull();
});

test('with location denied, Arrive is recorded as "No location"', async () => {
  const app = await renderStopScreen({
    isArrived: false,
    adapters: createFakeAdapters({ locationPermission: 'blocked' }),
  });

  await pressControl('Arrive');

  expect(await screen.findByText(/No location/)).toBeOnTheScreen();
  expect(app.getSavedActions()).toMatchObject([{ type: 'arrived', position: null }]);
});

test('only the allowed receipt modes are offered', async () => {
  await renderStopScreen({ stop: { allowed_receipt_modes: ['photo_slip'] } });

  expect(screen.getByRole('button', { name: 'Photo of slip' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Signature|Code)$/ })).toBeNull();
});

test('Complete is disabled, with its reason, until there is a receipt', async () => {
  await renderStopScreen();

  expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
  expect(screen.getByText('Collect a receipt to complete this stop')).toBeOnTheScreen();
});

test('Complete returns to the run and offers the next stop', async () => {
  await renderStopScreen({ prepare: saveSignature });

  await pressControl('Complete');

  expect(await screen.findByRole('button', { name: 'Go to this stop, 2 Alder Street' })).toBeEnabled();
  expect(screen.getByText('Stop 1 delivered.')).toBeOnTheScreen();
});

test('Complete gives haptic feedback', async () => {
  const { adapters } = await renderStopScreen({ prepare: saveSignature });

  await pressControl('Complete');

  expect(adapters.playHaptic).toHaveBeenCalledWith('success');
});

test('unscanned packages are asked about, and do not block Complete', async () => {
  const app = await renderStopScreen({ stop: { expected_codes: ['PK-1', 'PK-2'] }, prepare: saveSignature });
  await pressControl('Complete');
  expect(screen.getByText('2 packages aren’t scanned')).toBeOnTheScreen();

  await pressControl('Complete anyway');

  expect(app.getSavedActions()).toMatchObject([{ type: 'completed' }]);
});

test('a failed stop is completed with no receipt and no question about its packages', async () => {
  const app = await renderStopScreen({ stop: { expected_codes: ['PK-1'] }, prepare: reportFailure });

  await pressControl('Complete');

  expect(app.getSavedActions()).toMatchObject([{ type: 'completed' }]);
});

test('failing the last stop asks first', async () => {
  const app = await renderStopScreen({
    tasks: [buildTodayTask({ stops: [buildDriverStop(1)] })],
    prepare: reportFailure,
  });
  await pressControl('Complete');
  expect(screen.getByText('Fail the last stop?')).toBeOnTheScreen();

  await pressControl('Go back');

  expect(app.getSavedActions()).toEqual([]);
});

test('withdrawing a failure makes the stop need a receipt again', async () => {
  await renderStopScreen({ prepare: reportFailure });
  await pressControl('Withdraw');

  await pressControl('Withdraw report');

  expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
});

test('a stop that is reported as failed offers no receipt', async () => {
  await renderStopScreen({ prepare: reportFailure });

  expect(screen.getByText('Not needed for a failed stop')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Signature' })).toBeNull();
});
