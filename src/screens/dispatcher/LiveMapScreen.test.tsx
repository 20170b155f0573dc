import { fireEvent, screen } from '@testing-library/react-native';

import { PlotMap } from '../../components/maps/PlotMap';
import type { LiveTask } from '../../store/api';
import { createFakeAdapters, renderScreen, type FakeRequest, type FakeRoutes } from '../../testing';
import { buildPage, buildTaskSummary, getTimeFromNow, LENA, mockOfficeClock } from '../../testing/officeFixtures';
import { LiveMapScreen } from './LiveMapScreen';

const POSITION = { stop_id: null, lat: 40, lng: -74, at: getTimeFromNow(-15) };
const LIVE_TASK: LiveTask = { ...buildTaskSummary(), position: POSITION };

function renderLiveMap(response: FakeRoutes[string]) {
  return renderScreen(LiveMapScreen, { role: 'dispatcher', http: { 'GET /positions': response } });
}

/** Renders a map that clusters, with `depotCount` drivers at one depot and Lena Marsh in another town. */
async function renderDepot(depotCount: number) {
  const depotTasks = Array.from({ length: depotCount }, (_, index) => ({ ...LIVE_TASK, id: `depot-task-${index}` }));
  const remoteTask = { ...LIVE_TASK, driver: LENA, position: { ...POSITION, lat: 41 } };
  const rendered = renderScreen(LiveMapScreen, {
    adapters: { ...createFakeAdapters(), MapView: PlotMap },
    http: { 'GET /positions': buildPage(...depotTasks, remoteTask) },
  });
  const map = await screen.findByLabelText('Map of the drivers');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 400, height: 1200 } } });
  return rendered;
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

test('in a large fleet, drivers at one depot form a cluster and a remote driver keeps a marker', async () => {
  await renderDepot(40);

  expect(screen.getByRole('button', { name: 'Group of 40 drivers' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Position of Sam Okafor')).toBeNull();
  expect(screen.getByLabelText('Position of Lena Marsh')).toBeOnTheScreen();
});

test('in a small fleet, drivers at one depot keep their markers', async () => {
  await renderDepot(5);

  expect(screen.getAllByLabelText('Position of Sam Okafor')).toHaveLength(5);
});

test('a pressed cluster shows its drivers instead of opening a task', async () => {
  const { navigations } = await renderDepot(40);

  fireEvent.press(screen.getByRole('button', { name: 'Group of 40 drivers' }));

  expect(screen.getAllByLabelText('Position of Sam Okafor')).toHaveLength(40);
  expect(navigations).toEqual([]);
});
