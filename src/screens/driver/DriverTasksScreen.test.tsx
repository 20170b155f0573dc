import { act, fireEvent, screen } from '@testing-library/react-native';

import { toApiError } from '../../store/api';
import { snapshotFailed } from '../../store/outbox/outboxSlice';
import { buildTodayTask, pressControl, renderDriverApp, TOMORROW, YESTERDAY } from '../../testing/driverApp';

const ASSIGNED_TASKS = [buildTodayTask({ status: 'assigned' })];

test('lists overdue tasks, then today’s, then upcoming ones', async () => {
  await renderDriverApp({
    tasks: [
      buildTodayTask({ id: 'a', ref: 'R-3', delivery_date: TOMORROW }),
      buildTodayTask({ id: 'b', ref: 'R-2' }),
      buildTodayTask({ id: 'c', ref: 'R-1', delivery_date: YESTERDAY }),
    ],
  });

  const texts = screen.getAllByText(/^(Overdue|Today|Upcoming|R-\d.*)$/).map((text) => text.props.children);
  expect(texts).toEqual(['Overdue', 'R-1 · Yesterday', 'Today', 'R-2', 'Upcoming', 'R-3']);
});

test('a task completed for an earlier date is not listed as overdue', async () => {
  await renderDriverApp({ tasks: [buildTodayTask({ status: 'completed', delivery_date: YESTERDAY })] });

  expect(screen.getByText('No tasks right now')).toBeOnTheScreen();
});

test('an accepted task for a later date shows its date instead of Start', async () => {
  await renderDriverApp({ tasks: [buildTodayTask({ delivery_date: TOMORROW })] });

  expect(screen.getByText('Scheduled for Wed 13 Jan')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('an accepted task can be started before the server answers', async () => {
  await renderDriverApp({ tasks: ASSIGNED_TASKS });

  await pressControl('Accept');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('a blank reason blocks declining', async () => {
  const app = await renderDriverApp({ tasks: ASSIGNED_TASKS });
  await pressControl('Decline');
  fireEvent.changeText(screen.getByLabelText('Reason'), '   ');

  await pressControl('Decline task');

  expect(screen.getByText('Give a reason to decline this task.')).toBeOnTheScreen();
  expect(app.getSavedActions()).toEqual([]);
});

test('a task declined with a common reason leaves the list', async () => {
  const app = await renderDriverApp({ tasks: ASSIGNED_TASKS });
  await pressControl('Decline');
  await pressControl('Vehicle problem', 'radio');

  await pressControl('Decline task');

  expect(await screen.findByText('No tasks right now')).toBeOnTheScreen();
  expect(app.getSavedActions()).toMatchObject([{ type: 'declined', reason: 'Vehicle problem' }]);
});

test('cached tasks stay usable after a failed refresh', async () => {
  const { store } = await renderDriverApp();

  act(() => void store.dispatch(snapshotFailed(toApiError(new Error('Network Error')))));

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});
