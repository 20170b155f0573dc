import { createFakeAdapters, FAKE_POSITION, NETWORK_FAILURE } from '../../testing';
import { advanceTime } from '../../testing/fakeDriverPhone';
import { holdQueueLoad } from '../../testing/holdQueueLoad';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import { createAppStore } from '..';
import type { PositionInput } from '../api';
import { locateDevice } from './locateDevice';
import { startPositionTracking } from './positionTracking';

const FIX_INTERVAL_MS = 15_000;
const MINUTE_MS = 60_000;

async function launchWithTracking() {
  const { phone } = await launchDriverPhone();
  const { location } = phone.adapters;
  phone.http.setRoutes({ 'PUT /positions': null });
  startPositionTracking(phone.store, location, Promise.resolve());
  await advanceTime();
  jest.mocked(location.stopTracking).mockClear();

  /** Delivers a fix every 15 s, as Android does. */
  async function drive(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FIX_INTERVAL_MS) {
      await advanceTime(FIX_INTERVAL_MS);
      await phone.adapters.emitPosition({ ...FAKE_POSITION, timestamp: Date.now() });
    }
  }

  async function startTask(): Promise<void> {
    await phone.actions.goToStop('stop-2');
    await advanceTime();
  }

  const getReports = () => phone.http.getRequests('PUT /positions').map(({ body }) => body as PositionInput);
  return { phone, location, drive, startTask, getReports };
}

test('nothing is tracked or sent before the task is in progress', async () => {
  const { location, drive, getReports } = await launchWithTracking();

  await drive(2 * MINUTE_MS);

  expect([jest.mocked(location.startTracking).mock.calls, getReports()]).toEqual([[], []]);
});

test('background updates start with the task', async () => {
  const { location, startTask } = await launchWithTracking();

  await startTask();

  expect(location.startTracking).toHaveBeenCalledWith(expect.objectContaining({ title: 'Delivery in progress' }));
});

test('a stop that goes underway is named at once, with an ETA for each unfinished stop', async () => {
  const { phone, startTask, getReports } = await launchWithTracking();
  await phone.deliver('stop-1');

  await startTask();

  expect(getReports().at(-1)).toMatchObject({
    stop_id: 'stop-2',
    etas: [{ stop_id: 'stop-2' }, { stop_id: 'stop-3' }],
  });
});

test('a position is sent every 60 s, and ETAs every 5 min', async () => {
  const { drive, startTask, getReports } = await launchWithTracking();
  await startTask();

  await drive(6 * MINUTE_MS);

  expect(getReports().map(({ etas }) => etas?.length)).toEqual([3, 0, 0, 0, 0, 3, 0]);
});

test('a released stop is no longer named, so its customer stops seeing the driver', async () => {
  const { phone, startTask, getReports } = await launchWithTracking();
  await startTask();

  await phone.actions.releaseStop('stop-2');
  await advanceTime();

  expect(getReports().at(-1)?.stop_id).toBeNull();
});

test('a failed position is not sent again, and its ETAs go with the next one', async () => {
  const { phone, drive, startTask, getReports } = await launchWithTracking();
  phone.http.setRoutes({ 'PUT /positions': NETWORK_FAILURE });
  await startTask();
  phone.http.setRoutes({ 'PUT /positions': null });

  await drive(MINUTE_MS);

  expect(getReports().slice(1)).toMatchObject([{ at: new Date().toISOString(), etas: { length: 3 } }]);
});

test('tracking stops when the route ends, even offline', async () => {
  const { phone, location, startTask } = await launchWithTracking();
  await startTask();
  phone.disconnect();

  await phone.actions.endRoute('task-1');
  await advanceTime();

  expect(location.stopTracking).toHaveBeenCalled();
});

test('tracking stops on sign-out', async () => {
  const { phone, location, startTask } = await launchWithTracking();
  await startTask();

  phone.signOut();
  await advanceTime();

  expect(location.stopTracking).toHaveBeenCalled();
});

test('tracking stops after 12 hours with no driver action', async () => {
  const { location, drive, startTask, getReports } = await launchWithTracking();
  await startTask();
  await advanceTime(12 * 60 * MINUTE_MS);

  await drive(MINUTE_MS);

  expect(location.stopTracking).toHaveBeenCalled();
  expect(getReports()).toHaveLength(1);
});

test('tracking resumes with the next action after 12 idle hours', async () => {
  const { phone, location, drive, startTask } = await launchWithTracking();
  await startTask();
  await advanceTime(12 * 60 * MINUTE_MS);
  await drive(MINUTE_MS);
  jest.mocked(location.startTracking).mockClear();

  await phone.actions.arriveAtStop('stop-2', FAKE_POSITION);
  await advanceTime();

  expect(location.startTracking).toHaveBeenCalled();
});

test('tracking starts when the permission is granted during the task', async () => {
  const { phone, location, startTask } = await launchWithTracking();
  jest.mocked(location.getPermission).mockResolvedValue('denied');
  await startTask();
  expect(location.startTracking).not.toHaveBeenCalled();

  jest.mocked(location.getPermission).mockResolvedValue('granted');
  await phone.store.dispatch(locateDevice());
  await advanceTime();

  expect(location.startTracking).toHaveBeenCalled();
});

test('a background launch leaves tracking running while the session is restored', async () => {
  jest.useFakeTimers();
  const adapters = createFakeAdapters();

  startPositionTracking(createAppStore(adapters, 'https://api.example.com'), adapters.location, Promise.resolve());
  await advanceTime();

  expect(adapters.location.stopTracking).not.toHaveBeenCalled();
});

test('a task cache from before the task started does not stop tracking', async () => {
  const { phone } = await launchDriverPhone();
  await advanceTime(1000);
  await phone.actions.goToStop('stop-1');
  holdQueueLoad();
  await phone.launch();

  startPositionTracking(phone.store, phone.adapters.location, Promise.resolve());
  await advanceTime();

  expect(phone.adapters.location.stopTracking).not.toHaveBeenCalled();
});

test('a task cache from before the route ended causes no position report', async () => {
  const { phone } = await launchDriverPhone();
  await phone.actions.goToStop('stop-1');
  await advanceTime(1000);
  await phone.actions.endRoute('task-1');
  holdQueueLoad();
  await phone.launch();
  phone.http.setRoutes({ 'PUT /positions': null });

  startPositionTracking(phone.store, phone.adapters.location, Promise.resolve());
  await advanceTime();

  expect(phone.http.getRequests('PUT /positions')).toEqual([]);
});

test('tracking stops when the driver is given another role', async () => {
  const { phone, location, startTask } = await launchWithTracking();
  await startTask();

  await phone.changeRole('dispatcher');

  expect(location.stopTracking).toHaveBeenCalled();
});
