import { fireEvent, screen } from '@testing-library/react-native';

import type { Event, Task } from '../../store/api';
import { createErrorResponse, renderScreen, type FakeRoutes } from '../../testing';
import { buildEditableStop } from '../../testing/editorFixtures';
import {
  buildEvent,
  buildOfficeTask,
  buildPage,
  getTimeFromNow,
  mockOfficeClock,
  OFFICE_NOW,
} from '../../testing/officeFixtures';
import { TaskMonitorScreen } from './TaskMonitorScreen';

function renderMonitor(taskFields: Partial<Task> = {}, routes: FakeRoutes = {}) {
  return renderScreen(TaskMonitorScreen, {
    role: 'dispatcher',
    params: { taskId: 'task-1' },
    http: {
      'GET /tasks/task-1': buildOfficeTask(taskFields),
      'GET /tasks/task-1/position': { position: null },
      ...routes,
    },
  });
}

function buildPositionRoute(ageMinutes: number): FakeRoutes {
  return {
    'GET /tasks/task-1/position': { position: { stop_id: null, lat: 40, lng: -74, at: getTimeFromNow(-ageMinutes) } },
  };
}

async function renderTimeline(...events: Event[]): Promise<void> {
  renderMonitor({}, { 'GET /tasks/task-1/events': buildPage(...events) });
  fireEvent.press(await screen.findByRole('radio', { name: 'Timeline' }));
}

async function openMenu(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
}

mockOfficeClock();

describe('the driver', () => {
  test('is on the map, with the position’s age', async () => {
    renderMonitor({}, buildPositionRoute(1));

    expect(await screen.findByText('Sam Okafor · seen 1 min ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Position of Sam Okafor')).toBeOnTheScreen();
  });

  test('who is silent gets a notice that offers to move the stops', async () => {
    const { navigations } = renderMonitor({}, buildPositionRoute(15));

    fireEvent.press(await screen.findByText('The last position arrived 15 min ago.'));

    expect(navigations).toEqual([{ name: 'MoveStops', params: { taskId: 'task-1' } }]);
  });

  test('who declined is quoted', async () => {
    renderMonitor({ status: 'declined', decline_reason: 'Van is in the workshop' });

    expect(await screen.findByText('“Van is in the workshop”')).toBeOnTheScreen();
  });
});

describe('the stops', () => {
  test.each([
    ['underway', getTimeFromNow(7), OFFICE_NOW, 'ETA 10:49'],
    ['pending', getTimeFromNow(13), OFFICE_NOW, 'Not before 10:55'],
    ['underway', getTimeFromNow(-2), getTimeFromNow(-4), 'Running late'],
    ['underway', getTimeFromNow(7), getTimeFromNow(-14), 'ETA last updated 14 min ago'],
  ] as const)('a %s stop with eta=%s and eta_updated_at=%s reads "%s"', async (status, eta, updatedAt, expected) => {
    renderMonitor({ stops: [buildEditableStop(1, { status, eta, eta_updated_at: updatedAt })] });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a moved stop is listed as moved, and has no marker', async () => {
    renderMonitor({ stops: [buildEditableStop(1, { status: 'failed', close_reason: 'moved', is_current: false })] });

    expect(await screen.findByText('Moved')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Stop 1,/)).toBeNull();
  });

  test('a marker opens its stop', async () => {
    renderMonitor();

    fireEvent.press(await screen.findByLabelText('Stop 2, Pending'));

    expect(await screen.findByText('Stop 2 · 2 Alder Street')).toBeOnTheScreen();
  });

  test('the load check names the packages that were not loaded', async () => {
    renderMonitor({ stops: [buildEditableStop(1, { expected_codes: ['PK-1', 'PK-2'], loaded_codes: ['PK-1'] })] });

    fireEvent.press(await screen.findByText('1 of 2 packages loaded'));

    expect(screen.getByText('PK-2')).toBeOnTheScreen();
  });

  test('a task of 500 stops renders only the first rows', async () => {
    renderMonitor({ stops: Array.from({ length: 500 }, (_, index) => buildEditableStop(index + 1)) });

    expect((await screen.findAllByText(/^Recipient \d+$/)).length).toBeLessThan(50);
  });
});

describe('the timeline', () => {
  test('flags a far arrival with its distance', async () => {
    await renderTimeline(buildEvent('arrived', { flags: ['far_from_stop'], distance_m: 420 }));

    expect(await screen.findByText('Far from delivery point: 420 m')).toBeOnTheScreen();
  });

  test('words a completion by its outcome', async () => {
    await renderTimeline(
      buildEvent('completed', { details: { outcome: 'failed', category: 'recipient_absent', photo_count: 1 } }),
    );

    expect(await screen.findByText('Failed at Recipient 1')).toBeOnTheScreen();
    expect(screen.getByText('Recipient absent · 1 photo')).toBeOnTheScreen();
  });

  test('merges consecutive scans', async () => {
    await renderTimeline(buildEvent('scanned', { id: 'scan-1' }), buildEvent('scanned', { id: 'scan-2' }));

    expect(await screen.findByText('2 packages scanned at Recipient 1')).toBeOnTheScreen();
  });

  test('dates an event that happened on another day', async () => {
    await renderTimeline(buildEvent('accepted', { stop: null, at: '2027-01-11T22:05:00Z' }));

    expect(await screen.findByText('Mon 11 Jan, 17:05')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('offers neither Reassign nor Cancel once the task is in progress', async () => {
    renderMonitor();
    await openMenu();

    expect(screen.getByText('Move stops')).toBeOnTheScreen();
    expect(screen.queryByText('Reassign')).toBeNull();
    expect(screen.queryByText('Cancel task')).toBeNull();
  });

  test('cancels nothing when the dispatcher keeps the task', async () => {
    const { http } = renderMonitor({ status: 'accepted' });
    await openMenu();

    fireEvent.press(screen.getByText('Cancel task'));
    fireEvent.press(await screen.findByRole('button', { name: 'Keep task' }));
    await screen.findByText('Accepted');

    expect(http.getRequests('POST /tasks/task-1/cancel')).toHaveLength(0);
  });

  test('explains a cancellation that the server refuses', async () => {
    renderMonitor(
      { status: 'accepted' },
      { 'POST /tasks/task-1/cancel': createErrorResponse(409, 'invalid_task_status') },
    );
    await openMenu();

    fireEvent.press(screen.getByText('Cancel task'));
    fireEvent.press(await screen.findByRole('button', { name: 'Cancel task' }));

    expect(await screen.findByText(/status has changed/)).toBeOnTheScreen();
  });

  test.each([
    ['Edit task', { taskId: 'task-1' }],
    ['Duplicate', { duplicateTaskId: 'task-1' }],
  ])('%s opens the editor', async (label, params) => {
    const { navigations } = renderMonitor();
    await openMenu();

    fireEvent.press(screen.getByText(label));

    expect(navigations).toEqual([{ name: 'TaskEditor', params }]);
  });
});

test('a task that no longer exists leaves a way back', async () => {
  const { isScreenOpen } = renderMonitor({}, { 'GET /tasks/task-1': createErrorResponse(404, 'not_found') });
  await screen.findByText(/no longer exists/);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(isScreenOpen()).toBe(false);
});
