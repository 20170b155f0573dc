import { fireEvent, screen } from '@testing-library/react-native';

import type { LiveTask } from '../../store/api';
import { renderScreen, type FakeRequest, type FakeRoutes } from '../../testing';
import { buildPage, buildTaskSummary, getTimeFromNow, LENA, mockOfficeClock } from '../../testing/officeFixtures';
import { LiveMapScreen } from './LiveMapScreen';

const LIVE_TASK: LiveTask = {
  ...buildTaskSummary(),
  position: { stop_id: null, lat: 40, lng: -74, at: getTimeFromNow(-15) },
};

function renderLiveMap(response: FakeRoutes[string]) {
  return renderScreen(LiveMapScreen, { role: 'dispatcher', http: { 'GET /positions': response } });
}

mockOfficeClock();

test('an empty map says when drivers appear', async () => {
  renderLiveMap(buildPage());

  expect(await screen.findByText('No one is on the road')).toBeOnTheScreen();
});

test('a marker opens its driver’s task', async () => {
  const { navigations } = renderLiveMap(buildPage(LIVE_TASK));

  fireEvent.press(await screen.findByLabelText('Position of Sam Okafor'));

  expect(navigations).toEqual([{ name: 'TaskMonitor', params: { taskId: 'task-1' } }]);
});

test('a silent driver shows the position’s age', async () => {
  renderLiveMap(buildPage(LIVE_TASK));

  expect(await screen.findByText('Last seen 15 min ago')).toBeOnTheScreen();
});

test('a driver with no position is still listed', async () => {
  renderLiveMap(buildPage({ ...LIVE_TASK, position: null }));

  expect(await screen.findByText('R-2041 · no position yet')).toBeOnTheScreen();
});

test('drivers beyond the first page are on the map', async () => {
  renderLiveMap(({ params }: FakeRequest) =>
    params.cursor
      ? buildPage({ ...LIVE_TASK, id: 'task-2', driver: LENA })
      : { items: [LIVE_TASK], next_cursor: 'next' },
  );

  expect(await screen.findByLabelText('Position of Lena Marsh')).toBeOnTheScreen();
});
