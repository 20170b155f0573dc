import type { DriverAction } from '../../domain/driverAction';
import { createErrorResponse, createTestStore, type FakeRoutes, TEST_TOKEN } from '../../testing';
import { selectSessionStatus } from '../slices/sessionSlice';
import { createHttpSender } from './httpSender';

const RESULT = { id: 'action-1', received_at: '2027-01-12T15:40:00Z', flags: [], code_verified: null };
const HEADER = { id: 'action-1', task_id: 'task-1', at: '2027-01-12T15:00:00.000Z', position: { lat: 1, lng: 2 } };
const ARRIVAL: DriverAction = { ...HEADER, type: 'arrived', stop_id: 'stop-1', attempt_id: 'attempt-1' };

function createSender(routes: FakeRoutes) {
  const testStore = createTestStore({ role: 'driver', http: routes });
  return { ...testStore, sender: createHttpSender(testStore.store.dispatch((_dispatch, _getState, extra) => extra)) };
}

test.each<[DriverAction, string, object]>([
  [{ ...HEADER, type: 'accepted' }, 'POST /tasks/task-1/accept', { client_id: 'action-1', at: HEADER.at }],
  [
    { ...HEADER, type: 'declined', reason: 'Van broke down' },
    'POST /tasks/task-1/decline',
    { client_id: 'action-1', at: HEADER.at, reason: 'Van broke down' },
  ],
  [
    ARRIVAL,
    'PUT /events/action-1',
    { type: 'arrived', task_id: 'task-1', stop_id: 'stop-1', attempt_id: 'attempt-1', at: HEADER.at, lat: 1, lng: 2 },
  ],
  [
    { ...HEADER, type: 'loaded', stop_id: 'stop-1', scan: { code: 'pk-1', matched_code: 'PK-1' } },
    'PUT /scans/action-1',
    { task_id: 'task-1', stop_id: 'stop-1', code: 'pk-1', matched: true, matched_code: 'PK-1', scanned_at: HEADER.at },
  ],
])('action %# is sent to its route', async (action, route, expectedBody) => {
  const { sender, http } = createSender({ [route]: RESULT });

  await sender.sendAction(action, TEST_TOKEN);

  expect(http.requests.map(({ body }) => body)).toEqual([expectedBody]);
});

test("a request carries the given token and not the session's", async () => {
  const { sender, http } = createSender({ 'PUT /events/:id': RESULT });

  await sender.sendAction(ARRIVAL, 'owner-token');

  expect(http.requests[0]?.authorization).toBe('Bearer owner-token');
});

test('a 401 returns the driver to sign-in', async () => {
  const { sender, store } = createSender({ 'PUT /events/:id': createErrorResponse(401, 'unauthorized') });

  await sender.sendAction(ARRIVAL, TEST_TOKEN).catch(() => undefined);

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test("a captive portal's page is not an acknowledgement", async () => {
  const { sender } = createSender({ 'PUT /events/:id': () => '<html>Sign in to the Wi-Fi</html>' });

  await expect(sender.sendAction(ARRIVAL, TEST_TOKEN)).rejects.toMatchObject({ error_code: 'server_error' });
});

test("an upload's client id comes from its file name, so a repeat has the same one", async () => {
  const { sender, http, adapters } = createSender({ 'POST /media': { key: 'media-key' } });
  await adapters.files.saveMedia('file:///cache/signature.png', 'image-0001.png');

  await sender.uploadMedia('image-0001.png', TEST_TOKEN);

  expect((http.requests[0]?.body as FormData).getAll('client_id')).toEqual(['image-0001']);
});
