import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildDriverStop, buildDriverTask } from '../../testing';
import { advanceTime } from '../../testing/fakeDriverPhone';
import { holdQueueLoad } from '../../testing/holdQueueLoad';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import { loadOutbox } from './loadOutbox';
import { selectDriverTasks } from './selectors';
import { readTaskCache, writeTaskCache } from './taskCache';

const CACHE = { ownerId: 'member-driver', tasks: [buildDriverTask()] };

/** The cache has stop 1 delivered. Stop 2 went underway too late for it, as just before a kill. */
async function prepareOutdatedCache() {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.deliver('stop-1');
  await advanceTime(1000);
  await phone.actions.goToStop('stop-2');
  return { phone, server };
}

describe('a cold start', () => {
  test('shows the queued work before the queue is read', async () => {
    const { phone } = await prepareOutdatedCache();
    holdQueueLoad();

    await phone.launch();

    expect(phone.getStop('stop-1')?.status).toBe('delivered');
  });

  test('replaces an outdated cache once the queue is read', async () => {
    const { phone } = await prepareOutdatedCache();

    await phone.launch();

    expect(phone.getStop('stop-2')?.status).toBe('underway');
  });

  test('checks an early action against the queue, and not against the cache', async () => {
    const { phone } = await prepareOutdatedCache();
    const finishLoad = holdQueueLoad();
    await phone.launch();

    const outcome = phone.actions.goToStop('stop-3').catch((error: unknown) => error);
    await finishLoad();

    expect(await outcome).toMatchObject({ error_code: 'another_stop_active' });
  });

  test('queues an early action after the stored ones', async () => {
    const { phone } = await prepareOutdatedCache();
    const finishLoad = holdQueueLoad();
    await phone.launch();

    await Promise.all([phone.actions.releaseStop('stop-2'), finishLoad()]);

    expect(phone.getItems().map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test('gives an early action the time of its tap', async () => {
    const { phone } = await prepareOutdatedCache();
    const finishLoad = holdQueueLoad();
    await phone.launch();
    const tappedAt = new Date().toISOString();

    void phone.actions.releaseStop('stop-2');
    await advanceTime(1000);
    await finishLoad();

    expect(phone.getItems().at(-1)?.action.at).toBe(tappedAt);
  });

  test('sends no request before the queue is read', async () => {
    const { phone, server } = await prepareOutdatedCache();
    holdQueueLoad();
    server.requests.length = 0;

    await phone.launch();

    expect(server.requests).toEqual([]);
  });

  test('stops showing the cache when the queue cannot be read', async () => {
    const { phone } = await prepareOutdatedCache();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));

    await phone.launch();

    expect(selectDriverTasks(phone.store.getState())).toBeUndefined();
  });

  test('does not show the cache again when a second load fails', async () => {
    const { phone } = await prepareOutdatedCache();
    const error = new Error('database is locked');
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await phone.launch();

    await phone.store.dispatch(loadOutbox());

    expect(selectDriverTasks(phone.store.getState())).toBeUndefined();
  });

  test('loads the queue when the cache cannot be read', async () => {
    const { phone } = await prepareOutdatedCache();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    await phone.launch();

    expect(phone.getStop('stop-2')?.status).toBe('underway');
  });
});

test("one driver's cache is not shown to the next driver", async () => {
  const { phone } = await prepareOutdatedCache();
  phone.signOut();
  holdQueueLoad();

  await phone.signIn('member-other');

  expect(selectDriverTasks(phone.store.getState())).toBeUndefined();
});

test('a run of actions writes the cache once', async () => {
  const { phone } = await launchDriverPhone();
  jest.mocked(AsyncStorage.setItem).mockClear();

  await phone.deliver('stop-1');
  await advanceTime(1000);

  expect(jest.mocked(AsyncStorage.setItem).mock.calls.filter(([key]) => key === 'driverTaskCache')).toHaveLength(1);
});

test('a failed write leaves no outdated cache', async () => {
  await writeTaskCache(CACHE);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await writeTaskCache({ ...CACHE, tasks: [] });

  expect(await readTaskCache()).toBeUndefined();
});

test('tasks of over 1 MB in UTF-8 leave no cache', async () => {
  await writeTaskCache(CACHE);
  const stops = [buildDriverStop(1, { notes: 'ع'.repeat(500_000) })];

  await writeTaskCache({ ...CACHE, tasks: [buildDriverTask({ stops })] });

  expect(await readTaskCache()).toBeUndefined();
});
