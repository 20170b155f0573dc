import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TaskCounts, TaskSummary } from '../../store/api';
import { NETWORK_FAILURE, renderScreen, type FakeRequest, type FakeRoutes } from '../../testing';
import {
  buildPage,
  buildTaskSummary,
  getTimeFromNow,
  LENA,
  mockOfficeClock,
  OFFICE_TODAY,
} from '../../testing/officeFixtures';
import { TaskListScreen } from './TaskListScreen';

const COUNTS: TaskCounts = {
  status_counts: [
    { status: 'in_progress', task_count: 1 },
    { status: 'declined', task_count: 1 },
  ],
  has_any_task: true,
  stop_count: 64,
  finished_stop_count: 38,
  active_driver_count: 3,
  on_time_rate: 0.96,
};
const RUNNING_TASK = buildTaskSummary({
  stop_statuses: ['delivered', 'failed', 'underway'],
  last_seen_at: getTimeFromNow(-4),
});
const DECLINED_TASK = buildTaskSummary({
  id: 'task-2',
  ref: 'R-2042',
  status: 'declined',
  decline_reason: 'Van is in the workshop',
});

function renderList(tasks: TaskSummary[], routes: FakeRoutes = {}) {
  return renderScreen(TaskListScreen, {
    role: 'dispatcher',
    http: {
      'GET /tasks': ({ params }: FakeRequest) =>
        buildPage(...tasks.filter((task) => task.status === (params.status ?? task.status))),
      'GET /tasks/counts': COUNTS,
      'GET /attention/count': { item_count: 0 },
      'GET /positions': buildPage(),
      'GET /members': buildPage(LENA),
      ...routes,
    },
  });
}

mockOfficeClock();

test('a company with no task is invited to create its first one', async () => {
  const { navigations } = renderList([], { 'GET /tasks/counts': { ...COUNTS, has_any_task: false } });

  await screen.findByText('No tasks yet — create your first task.');
  fireEvent.press(screen.getByRole('button', { name: 'New task' }));

  expect(navigations).toEqual([{ name: 'TaskEditor', params: { date: OFFICE_TODAY } }]);
});

test('an empty day is not mistaken for an empty company', async () => {
  renderList([]);

  expect(await screen.findByText('No tasks on this day')).toBeOnTheScreen();
});

test('the header shows the day’s figures', async () => {
  renderList([RUNNING_TASK]);

  expect(await screen.findByText('38 / 64')).toBeOnTheScreen();
  expect(screen.getByText('96%')).toBeOnTheScreen();
});

test('a running task shows its progress', async () => {
  renderList([RUNNING_TASK]);

  expect(await screen.findByText('2 of 3 stops · 1 failed')).toBeOnTheScreen();
});

test('a driver’s last contact follows the live positions', async () => {
  renderList([RUNNING_TASK], { 'GET /positions': buildPage({ ...RUNNING_TASK, last_seen_at: getTimeFromNow(-1) }) });

  expect(await screen.findByText('Seen 1 min ago')).toBeOnTheScreen();
});

test.each([
  ['in_progress', 'TaskMonitor'],
  ['draft', 'TaskEditor'],
] as const)('a task with status %s opens %s', async (status, name) => {
  const { navigations } = renderList([buildTaskSummary({ status })]);

  fireEvent.press(await screen.findByText('R-2041'));

  expect(navigations).toEqual([{ name, params: { taskId: 'task-1' } }]);
});

test('a status pill filters the list', async () => {
  renderList([RUNNING_TASK, DECLINED_TASK]);

  fireEvent.press(await screen.findByRole('radio', { name: 'Declined 1' }));

  expect(await screen.findByText('R-2042')).toBeOnTheScreen();
  expect(screen.queryByText('R-2041')).toBeNull();
});

test('the driver filter applies to the list and to its counts', async () => {
  const { http } = renderList([RUNNING_TASK]);

  fireEvent.press(await screen.findByRole('button', { name: 'Filter by driver' }));
  fireEvent.press(await screen.findByText('Lena Marsh'));

  await waitFor(() => expect(http.getRequests('GET /tasks').at(-1)?.params.driver_id).toBe(LENA.id));
  expect(http.getRequests('GET /tasks/counts').at(-1)?.params.driver_id).toBe(LENA.id);
});

test('a filter with no match can be cleared', async () => {
  renderList([RUNNING_TASK]);
  fireEvent.press(await screen.findByRole('radio', { name: 'Declined 1' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('R-2041')).toBeOnTheScreen();
});

test('the date picker loads the chosen day', async () => {
  const { http } = renderList([RUNNING_TASK]);

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a day, Today · Tue 12 Jan' }));
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '2027-02-01');

  await waitFor(() => expect(http.getRequests('GET /tasks').at(-1)?.params.delivery_date).toBe('2027-02-01'));
});

test('a list left open over midnight moves to the new day', async () => {
  renderList([RUNNING_TASK]);
  await screen.findByText('R-2041');

  jest.setSystemTime(Date.parse('2027-01-13T05:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Today · Wed 13 Jan')).toBeOnTheScreen();
});

test('a declined task is reassigned from its card', async () => {
  const { http } = renderList([DECLINED_TASK], { 'POST /tasks/task-2/reassign': {} });

  fireEvent.press(await screen.findByRole('button', { name: 'Reassign R-2042' }));
  fireEvent.press(screen.getByRole('button', { name: 'Driver, Choose' }));
  fireEvent.press(await screen.findByText('Lena Marsh'));
  fireEvent.press(screen.getByRole('button', { name: 'Reassign task' }));

  await screen.findByText('R-2042 is assigned to Lena Marsh');
  expect(http.getRequests('POST /tasks/task-2/reassign')[0]?.body).toEqual({ driver_id: LENA.id });
});

test('the attention banner opens its list', async () => {
  const { navigations } = renderList([RUNNING_TASK], { 'GET /attention/count': { item_count: 2 } });

  fireEvent.press(await screen.findByText('2 things need your attention'));

  expect(navigations).toEqual([{ name: 'Attention' }]);
});

test('a failed load can be retried', async () => {
  const { http } = renderList([], { 'GET /tasks': NETWORK_FAILURE });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  http.setRoutes({ 'GET /tasks': buildPage(RUNNING_TASK) });
  fireEvent.press(retryButton);

  expect(await screen.findByText('R-2041')).toBeOnTheScreen();
});

test('a long day renders only the cards near the viewport', async () => {
  renderList(Array.from({ length: 100 }, (_, index) => buildTaskSummary({ id: `task-${index}`, ref: `R-${index}` })));

  expect((await screen.findAllByText(/^R-\d+$/)).length).toBeLessThan(40);
});
