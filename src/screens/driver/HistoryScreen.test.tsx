import { screen } from '@testing-library/react-native';

import type { TaskSummary } from '../../store/api';
import { NETWORK_FAILURE, renderScreen, type FakeRoutes } from '../../testing';
import { buildTodayTask } from '../../testing/driverApp';
import { HistoryScreen } from './HistoryScreen';
import { PastTaskScreen } from './PastTaskScreen';

const PAST_TASK: TaskSummary = {
  ...buildTodayTask({ status: 'completed' }),
  driver: null,
  last_seen_at: null,
  stop_statuses: ['delivered', 'delivered', 'failed'],
};

function renderHistory(response: FakeRoutes[string]): void {
  renderScreen(HistoryScreen, { role: 'driver', http: { 'GET /tasks': response } });
}

function renderPastTask(response: FakeRoutes[string]): void {
  const http = { 'GET /driver/tasks/:id': response };
  renderScreen(PastTaskScreen, { role: 'driver', params: { taskId: 'task-1' }, http });
}

test('a past task is listed with its outcome counts', async () => {
  renderHistory({ items: [PAST_TASK], next_cursor: null });

  expect(await screen.findByText('3 stops · 2 delivered · 1 failed')).toBeOnTheScreen();
});

test('an empty history says what will appear', async () => {
  renderHistory({ items: [], next_cursor: null });

  expect(await screen.findByText('No past tasks yet')).toBeOnTheScreen();
});

test('a history that cannot load offers a retry', async () => {
  renderHistory(NETWORK_FAILURE);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a cancelled task says so', async () => {
  renderPastTask(buildTodayTask({ status: 'cancelled' }));

  expect(await screen.findByText('This task was cancelled')).toBeOnTheScreen();
});
