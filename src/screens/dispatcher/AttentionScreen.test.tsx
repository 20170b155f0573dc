import { act, fireEvent, screen } from '@testing-library/react-native';

import type { AttentionItem } from '../../store/api';
import { renderScreen, type FakeRoutes } from '../../testing';
import { buildEditableStop } from '../../testing/editorFixtures';
import {
  buildAttempt,
  buildAttentionItem,
  buildOfficeTask,
  buildPage,
  mockOfficeClock,
} from '../../testing/officeFixtures';
import { AttentionScreen } from './AttentionScreen';

const stop = buildEditableStop(1);
const attempt = buildAttempt();
const TASK_PARAMS = { taskId: 'task-1' };
const STOP_PARAMS = { taskId: 'task-1', stopId: 'stop-1' };

function renderItem(item: AttentionItem, routes: FakeRoutes = {}) {
  return renderScreen(AttentionScreen, { role: 'dispatcher', http: { 'GET /attention': buildPage(item), ...routes } });
}

mockOfficeClock();

test.each([
  ['sync_conflict', { stop, attempt }, 'Review proof', 'TaskMonitor', STOP_PARAMS],
  ['no_active_driver', {}, 'Move stops', 'MoveStops', TASK_PARAMS],
  ['silent_driver', {}, 'Move stops', 'MoveStops', TASK_PARAMS],
  ['late_stop', { stop }, 'Move stop', 'MoveStops', STOP_PARAMS],
  ['overdue_task', { task: buildOfficeTask({ status: 'accepted' }) }, 'Change date', 'TaskEditor', TASK_PARAMS],
  ['failed_stop', { stop }, 'Reschedule', 'RescheduleStop', { stopId: 'stop-1' }],
  ['partial_stop', { stop }, 'Reschedule', 'RescheduleStop', { stopId: 'stop-1' }],
  ['code_mismatch', { stop, attempt }, 'Review proof', 'TaskMonitor', STOP_PARAMS],
  ['flagged_arrival', { stop, attempt }, 'Review proof', 'TaskMonitor', STOP_PARAMS],
] as const)('a %s item offers its fix', async (kind, fields, label, name, params) => {
  const { navigations } = renderItem(buildAttentionItem(kind, fields));

  fireEvent.press(await screen.findByText(label));

  expect(navigations).toEqual([{ name, params }]);
});

test.each([
  ['declined', 'declined'],
  ['not_accepted', 'assigned'],
  ['no_active_driver', 'accepted'],
] as const)('a %s item of a task with status %s offers to reassign it', async (kind, status) => {
  renderItem(buildAttentionItem(kind, { task: buildOfficeTask({ status }) }));

  fireEvent.press(await screen.findByText('Reassign'));

  expect(screen.getByText('Reassign R-2041')).toBeOnTheScreen();
});

test('a far arrival moves its pin from the list', async () => {
  const farAttempt = buildAttempt({ arrival_flags: ['far_from_stop'], arrival_lat: 41, arrival_lng: -73 });
  const { http } = renderItem(buildAttentionItem('flagged_arrival', { stop, attempt: farAttempt }), {
    'PUT /office/stops/stop-1/pin': null,
  });

  fireEvent.press(await screen.findByText('Move pin'));

  await screen.findByText('Pin moved to where the driver arrived');
  expect(http.getRequests('PUT /office/stops/stop-1/pin')[0]?.body).toEqual({ lat: 41, lng: -73 });
});

test('a dismissed item leaves the list', async () => {
  const { http } = renderItem(buildAttentionItem('silent_driver'), { 'POST /attention/dismissals': null });
  const dismissButton = await screen.findByRole('button', { name: 'Dismiss, No signal from Sam Okafor' });

  http.setRoutes({ 'GET /attention': buildPage() });
  fireEvent.press(dismissButton);

  expect(await screen.findByText('Nothing needs your attention')).toBeOnTheScreen();
  expect(http.getRequests('POST /attention/dismissals')[0]?.body).toEqual({ key: 'silent_driver:1' });
});

test('dismissing a sync conflict asks first', async () => {
  renderItem(buildAttentionItem('sync_conflict', { stop, attempt }));

  fireEvent.press(await screen.findByRole('button', { name: /^Dismiss,/ }));

  expect(await screen.findByText('Dismiss this proof?')).toBeOnTheScreen();
});

test('an item caused by the passing of time appears within a minute', async () => {
  const { http } = renderScreen(AttentionScreen, { role: 'dispatcher', http: { 'GET /attention': buildPage() } });
  await screen.findByText('Nothing needs your attention');

  http.setRoutes({ 'GET /attention': buildPage(buildAttentionItem('silent_driver')) });
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('No signal from Sam Okafor')).toBeOnTheScreen();
});
