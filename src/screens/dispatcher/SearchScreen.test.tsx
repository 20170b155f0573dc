import { fireEvent, screen } from '@testing-library/react-native';

import type { StopWithTask, TaskSummary } from '../../store/api';
import { renderScreen } from '../../testing';
import { buildPage, buildStopWithTask, buildTaskSummary, mockOfficeClock } from '../../testing/officeFixtures';
import { SearchScreen } from './SearchScreen';

function renderSearch(stops: StopWithTask[], tasks: TaskSummary[] = []) {
  return renderScreen(SearchScreen, {
    role: 'dispatcher',
    http: { 'GET /search/stops': buildPage(...stops), 'GET /search/tasks': buildPage(...tasks) },
  });
}

function typeQuery(query: string): void {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

mockOfficeClock();

test('a stop that matches opens in its task’s monitor', async () => {
  const { navigations } = renderSearch([buildStopWithTask()]);

  typeQuery('alder');
  fireEvent.press(await screen.findByText('Recipient 1'));

  expect(navigations).toEqual([{ name: 'TaskMonitor', params: { taskId: 'task-1', stopId: 'stop-1' } }]);
});

test('a stop shows its customer under another recipient’s name', async () => {
  renderSearch([buildStopWithTask({ name: 'Kim Park' })]);

  typeQuery('corner');

  expect(await screen.findByText(/· Corner Pharmacy/)).toBeOnTheScreen();
});

test('a stop that is named after its customer shows the name once', async () => {
  renderSearch([buildStopWithTask({ name: 'Corner Pharmacy' })]);

  typeQuery('corner');

  expect(await screen.findAllByText(/Corner Pharmacy/)).toHaveLength(1);
});

test('tasks are shown when no stop matches', async () => {
  renderSearch([], [buildTaskSummary()]);

  typeQuery('R-20');

  expect(await screen.findByText('R-2041')).toBeOnTheScreen();
});

test('tasks stay reachable when stops match too', async () => {
  renderSearch([buildStopWithTask()], [buildTaskSummary()]);

  typeQuery('2041');
  fireEvent.press(await screen.findByRole('radio', { name: 'Tasks' }));

  expect(await screen.findByText('R-2041')).toBeOnTheScreen();
});

test('a scanned code is searched for', async () => {
  const { http } = renderSearch([buildStopWithTask()]);

  fireEvent.press(screen.getByRole('button', { name: 'Scan a package' }));
  fireEvent(await screen.findByTestId('scanner'), 'scan', 'PK-88213');

  await screen.findByText('Recipient 1');
  expect(http.getRequests('GET /search/stops')[0]?.params.q).toBe('PK-88213');
});

test('a search with no result repeats the query', async () => {
  renderSearch([]);

  typeQuery('zebra');

  expect(await screen.findByText('Nothing matches “zebra”.')).toBeOnTheScreen();
});
