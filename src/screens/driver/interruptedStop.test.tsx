import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDriverStop, FAKE_PHOTO_URI } from '../../testing';
import { buildTodayTask, pressControl, renderStopScreen } from '../../testing/driverApp';

const TASKS_AFTER_MOVE = [buildTodayTask({ status: 'in_progress', stops: [buildDriverStop(2)] })];
const RECORDED_STOP = buildDriverStop(1, { status: 'failed', is_recorded_by_office: true });

const OFFICE_CHANGES = [
  { change: 'moves or withdraws the stop', tasks: TASKS_AFTER_MOVE, title: 'The office took this stop off your route' },
  {
    change: 'records the stop’s outcome',
    tasks: [buildTodayTask({ status: 'in_progress', stops: [RECORDED_STOP, buildDriverStop(2)] })],
    title: 'The office recorded this stop’s outcome',
  },
  { change: 'cancels or reassigns the task', tasks: [], title: 'This task is no longer on your list' },
];

async function typeText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

async function fillSignature(): Promise<void> {
  await pressControl('Signature');
  await typeText('Receiver’s name', 'Mei Chen');
  await act(async () => fireEvent.press(screen.getByTestId('signature-pad')));
}

describe.each(OFFICE_CHANGES)('when the office $change', ({ tasks, title }) => {
  test('an unsaved signature can still be saved, under its attempt', async () => {
    const app = await renderStopScreen();
    const attemptId = app.store.getState().outbox.items[0]?.action.id;
    await fillSignature();
    await app.receiveTasks(tasks);

    await pressControl('Save');

    expect(app.getSavedActions()).toMatchObject([{ attempt_id: attemptId, receipt: { receiver_name: 'Mei Chen' } }]);
  });

  test('the stop’s screen says what happened', async () => {
    const app = await renderStopScreen();

    await app.receiveTasks(tasks);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

test('an open form says that the office changed the stop', async () => {
  const app = await renderStopScreen();
  await fillSignature();

  await app.receiveTasks(TASKS_AFTER_MOVE);

  expect(screen.getByText(/What you save here still goes to the office/)).toBeOnTheScreen();
});

test('an unsaved photo of a slip can still be saved', async () => {
  const app = await renderStopScreen();
  await pressControl('Photo of slip');
  await pressControl('Take photo');
  await typeText('Receiver’s name', 'Mei Chen');
  await app.receiveTasks(TASKS_AFTER_MOVE);

  await pressControl('Save');

  expect(app.adapters.files.saveMedia).toHaveBeenCalledWith(FAKE_PHOTO_URI, expect.any(String));
});

test('an unsaved code is saved without waiting for its check', async () => {
  const app = await renderStopScreen();
  await pressControl('Code');
  await typeText('Receipt code', '482916');
  await app.receiveTasks([]);

  await pressControl('Save');

  expect(await screen.findByText('Code saved')).toBeOnTheScreen();
});

test('an unsaved report can still be sent', async () => {
  const app = await renderStopScreen({ isArrived: false });
  await pressControl('Report issue');
  await pressControl('Address wrong', 'radio');
  await typeText('Note', 'No such number.');
  await app.receiveTasks([]);

  await pressControl('Send report');

  expect(app.getSavedActions()).toMatchObject([{ feedback: { category: 'address_wrong', note: 'No such number.' } }]);
});

test('a retry of a moved stop does not claim that the stop is back on the list', async () => {
  const app = await renderStopScreen();
  await pressControl('Report issue');
  await pressControl('Recipient absent', 'radio');
  await app.receiveTasks(TASKS_AFTER_MOVE);

  await pressControl('Send report');

  expect(screen.getByText('The office took this stop off your route')).toBeOnTheScreen();
  expect(screen.queryByText(/back on your list/)).toBeNull();
});

test('a driver who has arrived can still start a receipt', async () => {
  const app = await renderStopScreen();
  await app.receiveTasks(TASKS_AFTER_MOVE);
  await fillSignature();

  await pressControl('Save');

  expect(screen.getByText(/Your proof is saved/)).toBeOnTheScreen();
});

test('a driver who has not arrived is offered no receipt', async () => {
  const app = await renderStopScreen({ isArrived: false });

  await app.receiveTasks(TASKS_AFTER_MOVE);

  expect(screen.getByRole('button', { name: 'Back to the route' })).toBeOnTheScreen();
  expect(screen.queryByText('Receipt')).toBeNull();
});

test('leaving the stop of a cancelled task opens the task list', async () => {
  const app = await renderStopScreen();
  await app.receiveTasks([]);

  await pressControl('Back to my tasks');

  expect(screen.getByText('No tasks right now')).toBeOnTheScreen();
});
