import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Stop, Task } from '../../store/api';
import { NETWORK_FAILURE, renderScreen } from '../../testing';
import { createLostResponseRoute } from '../../testing/lostResponseRoute';
import { buildStopDetail, buildStopWithTask, mockOfficeClock } from '../../testing/officeFixtures';
import { RecordOutcomeScreen } from './RecordOutcomeScreen';

const OUTCOME_ROUTE = 'POST /office/stops/stop-1/outcome';

function renderOutcome(stopFields: Partial<Stop> = {}, taskFields: Partial<Task> = {}) {
  return renderScreen(RecordOutcomeScreen, {
    role: 'dispatcher',
    params: { stopId: 'stop-1' },
    http: {
      'GET /office/stops/stop-1': buildStopDetail(buildStopWithTask(stopFields, taskFields)),
      'POST /media': { key: 'slip-key' },
      [OUTCOME_ROUTE]: null,
    },
  });
}

async function typeReason(reason = 'Phone died'): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Reason for this change'), reason);
}

async function takePhoto(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Add a slip photo (optional)' }));
  await screen.findByTestId('camera');
  fireEvent.press(screen.getByRole('button', { name: /^Take/ }));
  await screen.findByRole('button', { name: 'Remove Photo of slip' });
}

function pressSave(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Save outcome' }));
}

mockOfficeClock();

test('a blank reason blocks saving', async () => {
  const { http } = renderOutcome();
  await typeReason('   ');

  pressSave();

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(http.getRequests(OUTCOME_ROUTE)).toHaveLength(0);
});

test('a delivery is saved with its uploaded slip', async () => {
  const { http } = renderOutcome();
  await typeReason();
  await takePhoto();

  pressSave();

  await screen.findByText('Outcome saved');
  expect(http.getRequests(OUTCOME_ROUTE)[0]?.body).toMatchObject({
    outcome: 'delivered',
    reason: 'Phone died',
    image_key: 'slip-key',
  });
});

test('a failed upload records nothing and keeps the form', async () => {
  const { http } = renderOutcome();
  http.setRoutes({ 'POST /media': NETWORK_FAILURE });
  await typeReason();
  await takePhoto();

  pressSave();

  await screen.findByText(/Can’t reach the server/);
  expect(http.getRequests(OUTCOME_ROUTE)).toHaveLength(0);
  expect(screen.getByDisplayValue('Phone died')).toBeOnTheScreen();
});

test('a partial outcome needs its undelivered packages', async () => {
  renderOutcome({ expected_codes: ['PK-1', 'PK-2'] });
  await typeReason();

  fireEvent.press(screen.getByRole('radio', { name: 'Partial' }));
  pressSave();

  expect(await screen.findByText('Choose the packages that were not delivered.')).toBeOnTheScreen();
});

test('a failure drops the receiver that was typed for a delivery', async () => {
  const { http } = renderOutcome();
  await typeReason();
  fireEvent.changeText(screen.getByLabelText('Receiver’s name (optional)'), 'J. Rivera');

  fireEvent.press(screen.getByRole('radio', { name: 'Failed' }));
  pressSave();

  await screen.findByText('Outcome saved');
  expect(http.getRequests(OUTCOME_ROUTE)[0]?.body).toMatchObject({ outcome: 'failed', receiver_name: '' });
});

test.each([
  ['in_progress', 1],
  ['completed', 0],
] as const)('a delivered stop of a task with status %s has %d Pending options', async (status, expectedCount) => {
  renderOutcome({ status: 'delivered' }, { status });
  await screen.findByRole('radio', { name: 'Delivered' });

  expect(screen.queryAllByRole('radio', { name: 'Pending' })).toHaveLength(expectedCount);
});

describe('after an outcome was saved, its response was lost and the form was changed', () => {
  async function renderChangedOutcome() {
    const rendered = renderOutcome();
    rendered.http.setRoutes({ [OUTCOME_ROUTE]: createLostResponseRoute(null) });
    await typeReason();
    pressSave();
    await screen.findByText(/Can’t reach the server/);
    fireEvent.press(screen.getByRole('radio', { name: 'Failed' }));
    pressSave();
    await screen.findByText(/^The stop is recorded as “Delivered”/);
    return rendered;
  }

  test('the change can be saved as a correction', async () => {
    const { http } = await renderChangedOutcome();

    fireEvent.press(screen.getByRole('button', { name: 'Correct outcome' }));

    await screen.findByText('Outcome saved');
    expect(http.getRequests(OUTCOME_ROUTE).at(-1)?.body).toMatchObject({ outcome: 'failed' });
  });

  test('the saved outcome can be kept', async () => {
    const { http, isScreenOpen } = await renderChangedOutcome();
    const requestCount = http.getRequests(OUTCOME_ROUTE).length;

    fireEvent.press(screen.getByRole('button', { name: 'Keep it as saved' }));

    await waitFor(() => expect(isScreenOpen()).toBe(false));
    expect(http.getRequests(OUTCOME_ROUTE)).toHaveLength(requestCount);
  });
});

test('leaving with typed text asks first', async () => {
  renderOutcome();
  await typeReason();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
