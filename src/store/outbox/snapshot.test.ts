import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDriverStop, buildDriverTask } from '../../testing';
import { advanceTime, type FakeDriverPhone } from '../../testing/fakeDriverPhone';
import { buildApiError } from '../../testing/fakeDriverServer';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import { api } from '../api';
import { syncNow } from './outboxWorker';
import { selectDriverTasks } from './selectors';
import { readSnapshot } from './snapshotStorage';

/** Does what a socket message from the server does. */
async function announceOfficeChange(phone: FakeDriverPhone): Promise<void> {
  phone.store.dispatch(api.util.invalidateTags(['tasks']));
  await advanceTime();
}

test('a task that the office cancels leaves the open list', async () => {
  const { phone, server } = await launchDriverPhone();
  server.tasks = [];

  await announceOfficeChange(phone);

  expect(selectDriverTasks(phone.store.getState())).toEqual([]);
});

test('a snapshot from before an acknowledged action does not undo it', async () => {
  const { phone, server } = await launchDriverPhone();
  const tasksBeforeAction = server.tasks;
  server.getFault = (kind) =>
    kind === 'fetchSnapshot' ? new Promise((resolve) => setTimeout(resolve, 1000)) : undefined;
  await announceOfficeChange(phone);
  await phone.actions.goToStop('stop-1');
  await advanceTime();
  server.tasks = tasksBeforeAction;
  server.actions.length = 0;

  await advanceTime(1000);

  expect(phone.getStop('stop-1')?.status).toBe('underway');
});

test('an action whose response was lost is not applied twice to a snapshot that includes it', async () => {
  const { phone, server } = await launchDriverPhone();
  await phone.arrive('stop-1');
  await advanceTime();
  server.failOnce('sendAction', 'lost_response');
  await phone.actions.scanPackage('stop-1', 'PK-1');

  await announceOfficeChange(phone);

  expect(phone.getStop('stop-1')?.attempt?.scans).toHaveLength(1);
});

test('acknowledged items and their images are deleted once a stored snapshot includes them', async () => {
  const { phone } = await launchDriverPhone();
  await phone.deliver('stop-1');
  await advanceTime();
  expect([phone.getItems().length, phone.files.size]).toEqual([4, 1]);

  await announceOfficeChange(phone);

  expect([phone.getItems().length, phone.files.size]).toEqual([0, 0]);
});

test('acknowledged work survives a restart when the new snapshot could not be stored', async () => {
  const { phone } = await launchDriverPhone();
  await phone.deliver('stop-1');
  await advanceTime();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await announceOfficeChange(phone);
  phone.disconnect();

  await phone.launch();

  expect(phone.getStop('stop-1')?.status).toBe('delivered');
});

test('later stops stay delivered while a refused receipt is in the snapshot and its Complete is not', async () => {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.deliver('stop-1');
  await phone.deliver('stop-2');
  server.getRefusal = ({ type }) => (type === 'receipt' ? buildApiError(422, 'receipt_mode_not_allowed') : undefined);
  server.getFault = (kind) => (kind === 'sendAction' && server.actions.length === 3 ? 'lost_request' : undefined);

  await advanceTime(5000);

  expect(['stop-1', 'stop-2'].map((id) => phone.getStop(id)?.status)).toEqual(['pending', 'delivered']);
});

test('an offline day is followed by one refetch, however many changes are announced meanwhile', async () => {
  const { phone, server } = await launchDriverPhone(10);
  phone.disconnect();
  for (let number = 1; number <= 10; number++) await phone.deliver(`stop-${number}`);
  await advanceTime();
  server.requests.length = 0;
  server.getFault = (kind) => {
    if (kind === 'sendAction') phone.store.dispatch(api.util.invalidateTags(['tasks']));
    return undefined;
  };

  await advanceTime(5000);

  expect([server.actions.length, server.countRequests('fetchSnapshot')]).toEqual([40, 1]);
});

test('an action taken online causes no refetch', async () => {
  const { phone, server } = await launchDriverPhone();
  server.requests.length = 0;

  await phone.deliver('stop-1');
  await advanceTime(60_000);

  expect(server.countRequests('fetchSnapshot')).toBe(0);
});

test.each([
  ['completes', 'accepted', (phone: FakeDriverPhone) => phone.deliver('stop-1')],
  ['declines', 'assigned', (phone: FakeDriverPhone) => phone.actions.declineTask('task-1', 'Van broke down')],
] as const)('the items are deleted once the driver %s the task', async (_description, status, endTask) => {
  const { phone, server } = await launchDriverPhone();
  server.tasks = [buildDriverTask({ status, stops: [buildDriverStop(1)] })];
  await announceOfficeChange(phone);

  await endTask(phone);
  await advanceTime();

  expect(phone.getItems()).toEqual([]);
});

test.each([
  [24, 24],
  [25, 0],
])('%i acknowledged items leave %i on the phone', async (actionCount, expectedCount) => {
  const { phone } = await launchDriverPhone();
  await phone.actions.goToStop('stop-1');

  for (let index = 1; index < actionCount; index++) await phone.actions.scanPackage('stop-1', `CODE-${index}`);
  await advanceTime();

  expect(phone.getItems()).toHaveLength(expectedCount);
});

test("a completed task's queue reloads the history once, and not after each item", async () => {
  const { phone } = await launchDriverPhone(1);
  phone.http.setRoutes({ 'GET /tasks': { items: [], next_cursor: null } });
  await phone.store.dispatch(api.endpoints.listTasks.initiate({}));
  phone.disconnect();
  await phone.deliver('stop-1');
  await advanceTime();
  phone.http.requests.length = 0;

  await phone.reconnect();

  expect(phone.http.getRequests('GET /tasks')).toHaveLength(1);
});

test('acknowledged items of a task that the driver no longer has are deleted', async () => {
  const { phone, server } = await launchDriverPhone();
  await phone.arrive('stop-1');
  await advanceTime();
  server.tasks = [];

  await announceOfficeChange(phone);

  expect(phone.getItems()).toEqual([]);
});

test('a snapshot that could not be stored is stored after the next refetch', async () => {
  const { phone } = await launchDriverPhone();
  await phone.arrive('stop-1');
  await advanceTime();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await announceOfficeChange(phone);

  await announceOfficeChange(phone);

  expect((await readSnapshot('member-driver'))?.tasks[0]?.status).toBe('in_progress');
});

test('a stop that a new snapshot does not change keeps its identity', async () => {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.actions.goToStop('stop-1');
  const stop = phone.getStop('stop-1');
  server.getFault = (kind) => (kind === 'sendAction' ? 'lost_request' : undefined);

  await announceOfficeChange(phone);

  expect(phone.getStop('stop-1')).toBe(stop);
});

test('a change that is not about tasks causes no refetch', async () => {
  const { phone, server } = await launchDriverPhone();
  server.requests.length = 0;

  phone.store.dispatch(api.util.invalidateTags(['notifications']));
  await advanceTime();

  expect(server.requests).toEqual([]);
});

test('a refetch waits for the one in flight', async () => {
  const { phone, server } = await launchDriverPhone();
  server.getFault = () => new Promise(() => undefined);
  server.requests.length = 0;

  await announceOfficeChange(phone);
  await announceOfficeChange(phone);

  expect(server.countRequests('fetchSnapshot')).toBe(1);
});

test('a refresh by the driver refetches the tasks', async () => {
  const { phone, server } = await launchDriverPhone();
  server.tasks = [];

  phone.store.dispatch(syncNow());
  await advanceTime();

  expect(selectDriverTasks(phone.store.getState())).toEqual([]);
});

test('a successful refetch clears the error of the one before', async () => {
  const { phone, server } = await launchDriverPhone();
  server.failOnce('fetchSnapshot', 'lost_request');
  await announceOfficeChange(phone);

  await announceOfficeChange(phone);

  expect(phone.store.getState().outbox.snapshotError).toBeUndefined();
});

test('a failed refetch is repeated', async () => {
  const { phone, server } = await launchDriverPhone();
  server.tasks = [];
  server.failOnce('fetchSnapshot', buildApiError(503, 'service_unavailable'));
  await announceOfficeChange(phone);

  await advanceTime(30_000);

  expect(selectDriverTasks(phone.store.getState())).toEqual([]);
});

test("one driver's late snapshot is not shown to the next driver", async () => {
  const { phone, server } = await launchDriverPhone();
  server.getFault = () => new Promise((resolve) => setTimeout(resolve, 1000));
  await announceOfficeChange(phone);
  phone.signOut();
  phone.disconnect();
  await phone.signIn('member-other');

  await advanceTime(1000);

  expect(selectDriverTasks(phone.store.getState())).toBeUndefined();
});
