import { screen } from '@testing-library/react-native';

import type { DriverActions } from '../../hooks/useDriverActions';
import type { DriverStop } from '../../store/api';
import { buildDriverStop, createFakeAdapters, FAKE_POSITION } from '../../testing';
import {
  buildTodayTask,
  pressControl,
  renderDriverApp,
  reportFailure,
  RUN_ROUTE,
  TOMORROW,
  type DriverApp,
  type DriverAppOptions,
} from '../../testing/driverApp';

const DEGREES_PER_KILOMETER = 1 / 111.195;

function buildStopToTheNorth(number: number, kilometers: number, overrides: Partial<DriverStop> = {}): DriverStop {
  return buildDriverStop(number, { lat: FAKE_POSITION.lat + kilometers * DEGREES_PER_KILOMETER, ...overrides });
}

function renderRun(stops: DriverStop[], options: DriverAppOptions = {}): Promise<DriverApp> {
  return renderDriverApp({ tasks: [buildTodayTask({ stops })], routes: [RUN_ROUTE], ...options });
}

function getListedStreets(): string[] {
  return screen.getAllByText(/^\d+ Alder Street$/).map((text) => text.props.children);
}

function queryGoButtons(): unknown[] {
  return screen.queryAllByRole('button', { name: /^Go to this stop/ });
}

const THREE_STOPS = [buildStopToTheNorth(1, 5), buildStopToTheNorth(2, 1), buildStopToTheNorth(3, 3)];

function goToFirstStop(actions: DriverActions): Promise<unknown> {
  return actions.goToStop('stop-1');
}

async function failFirstStop(actions: DriverActions): Promise<void> {
  await goToFirstStop(actions);
  await actions.arriveAtStop('stop-1', null);
  await reportFailure(actions);
  await actions.completeStop('stop-1');
}

describe('choosing a stop', () => {
  test('each pending stop offers "Go to this stop" while none is active', async () => {
    await renderRun(THREE_STOPS);

    expect(queryGoButtons()).toHaveLength(3);
  });

  test('no other stop can be chosen while one is underway', async () => {
    await renderRun(THREE_STOPS);

    await pressControl('Go to this stop, 3 Alder Street');

    expect(await screen.findByText('Underway')).toBeOnTheScreen();
    expect(queryGoButtons()).toEqual([]);
  });

  test('"Choose another stop" offers every stop again', async () => {
    await renderRun(THREE_STOPS, { prepare: goToFirstStop });

    await pressControl('Choose another stop');

    expect(queryGoButtons()).toHaveLength(3);
  });

  test('a task for a later date cannot be started', async () => {
    await renderDriverApp({ tasks: [buildTodayTask({ delivery_date: TOMORROW })], routes: [RUN_ROUTE] });

    expect(screen.getByText('Scheduled for Wed 13 Jan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Go to this stop/ })).toBeDisabled();
  });

  test('a stop that is active in another task is named as the blocker', async () => {
    const otherTask = buildTodayTask({ id: 'task-2', ref: 'R-7', stops: [buildDriverStop(9)] });
    await renderRun([], { tasks: [buildTodayTask(), otherTask], prepare: (actions) => actions.goToStop('stop-9') });

    expect(screen.getByText('Finish or leave your current stop in R-7 first.')).toBeOnTheScreen();
  });

  test('a stop chosen on the map is set underway', async () => {
    const app = await renderRun(THREE_STOPS);
    await pressControl('Show map');
    await pressControl('Stop 3, 3 Alder Street, Pending');

    await pressControl('Go to this stop, 3 Alder Street');

    expect(app.getSavedActions()).toMatchObject([{ type: 'stop_underway', stop_id: 'stop-3' }]);
  });
});

describe('the list', () => {
  test('shows the distance and the driving time from the current position', async () => {
    await renderRun([buildStopToTheNorth(1, 5)]);

    expect(await screen.findByText('5.0 km · 10 min')).toBeOnTheScreen();
  });

  test('starts in the suggested order', async () => {
    await renderRun(THREE_STOPS);

    expect(getListedStreets()).toEqual(['2 Alder Street', '3 Alder Street', '1 Alder Street']);
  });

  test('can be sorted in the planned order', async () => {
    await renderRun(THREE_STOPS);
    await pressControl('Suggested order');

    await pressControl(/Planned order/, 'radio');

    expect(getListedStreets()).toEqual(['1 Alder Street', '2 Alder Street', '3 Alder Street']);
  });

  test('can be sorted nearest first', async () => {
    await renderRun([buildStopToTheNorth(1, 9), buildStopToTheNorth(2, -2), buildStopToTheNorth(3, 1)]);
    await pressControl('Suggested order');

    await pressControl(/Nearest first/, 'radio');

    expect(getListedStreets()).toEqual(['3 Alder Street', '2 Alder Street', '1 Alder Street']);
  });

  test('suggests a stop that was left for later last', async () => {
    await renderRun([buildDriverStop(1, { attempt_count: 1 }), buildStopToTheNorth(2, 5)]);

    expect(getListedStreets()).toEqual(['2 Alder Street', '1 Alder Street']);
  });

  test('marks a window and an approximate pin', async () => {
    await renderRun([buildDriverStop(1), buildStopToTheNorth(2, 1, { window_end: '15:00', pin_is_approximate: true })]);

    expect(screen.getByText(/by 15:00\sApproximate pin/)).toBeOnTheScreen();
  });

  test('mounts only the rows in view of a task with 500 stops', async () => {
    await renderRun(Array.from({ length: 500 }, (_, index) => buildStopToTheNorth(index + 1, index / 10)));

    expect(screen.getByText('499 other stops')).toBeOnTheScreen();
    expect(getListedStreets().length).toBeLessThan(50);
  });
});

describe('the active stop', () => {
  test('calls the contact', async () => {
    const app = await renderRun([buildDriverStop(1, { contact_phone: '+12025550142' })], { prepare: goToFirstStop });

    await pressControl('Call');

    expect(app.adapters.openUrl).toHaveBeenCalledWith('tel:+12025550142');
  });

  test('says so when no maps app opens', async () => {
    const adapters = createFakeAdapters();
    jest.mocked(adapters.openUrl).mockRejectedValue(new Error('No activity found'));
    await renderRun(THREE_STOPS, { adapters, prepare: goToFirstStop });

    await pressControl('Open in maps');

    expect(screen.getByText('This phone has no maps app.')).toBeOnTheScreen();
  });

  test('an arrival beyond 300 m is not saved without confirmation', async () => {
    const app = await renderRun([buildStopToTheNorth(1, 0.31)], { prepare: goToFirstStop });
    await pressControl('Arrive');
    expect(screen.getByText('Far from delivery point')).toBeOnTheScreen();

    await pressControl('Not there yet');

    expect(app.getSavedActions()).toEqual([]);
  });

  test('an arrival within 300 m opens the stop at once', async () => {
    await renderRun([buildStopToTheNorth(1, 0.29)], { prepare: goToFirstStop });

    await pressControl('Arrive');

    expect(await screen.findByText(/290 m from the pin/)).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test('a failed stop can be reopened', async () => {
    const app = await renderRun(THREE_STOPS, { prepare: failFirstStop });
    await pressControl(/1 Alder Street/);

    await pressControl('Reopen stop');

    expect(app.getSavedActions()).toMatchObject([{ type: 'stop_reopened', stop_id: 'stop-1' }]);
  });

  test('a failed stop that the office rescheduled cannot be reopened', async () => {
    const stops = [...THREE_STOPS, buildDriverStop(4, { status: 'failed', is_reopenable: false })];
    await renderRun([], { tasks: [buildTodayTask({ status: 'in_progress', stops })] });

    await pressControl(/4 Alder Street/);

    expect(screen.getByRole('button', { name: 'Open in maps' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reopen stop' })).toBeNull();
  });

  test('"End route" asks first, and then shows the summary with what stayed in the van', async () => {
    await renderRun([buildDriverStop(1, { expected_codes: ['PK-1', 'PK-2'] })], { prepare: goToFirstStop });
    await pressControl('More actions');
    await pressControl(/End route/);
    expect(screen.getByText(/^1 unfinished stop will be marked as not attempted/)).toBeOnTheScreen();

    await pressControl('End route');

    expect(await screen.findByText('Task completed')).toBeOnTheScreen();
    expect(screen.getByText('2 packages not delivered')).toBeOnTheScreen();
  });

  test('a task that the office takes away while it is open says so', async () => {
    const app = await renderRun(THREE_STOPS);

    await app.receiveTasks([]);

    expect(screen.getByText('This task is no longer on your list')).toBeOnTheScreen();
  });
});

test('one request for the position serves every row', async () => {
  const { adapters } = await renderRun(THREE_STOPS);

  expect(adapters.location.getCurrentPosition).toHaveBeenCalledTimes(1);
});

test('the location notice stays while the permission is checked again after a stop', async () => {
  const adapters = createFakeAdapters({ locationPermission: 'blocked' });
  const { receiveTasks } = await renderRun(THREE_STOPS, { adapters, prepare: goToFirstStop });
  jest.mocked(adapters.location.getPermission).mockReturnValue(new Promise(() => undefined));

  await receiveTasks([buildTodayTask({ stops: THREE_STOPS.slice(1) })]);

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
});
