import { openChangeFeed } from '../services/changeFeed';
import { createTestStore } from '../testing';
import { advanceTime } from '../testing/fakeDriverPhone';
import { api } from './api';
import { startLiveUpdates } from './liveUpdates';

jest.mock('../services/changeFeed', () => ({ openChangeFeed: jest.fn(() => jest.fn()) }));

const RESPONSE_DELAY_MS = 1000;

/** Announces `changedTags` while a task is being fetched, and returns the number of requests for that task. */
async function countRequestsAfterChange(changedTags: string[]): Promise<number> {
  jest.useFakeTimers();
  const { store, http } = createTestStore({
    http: { 'GET /tasks/:id': () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, {})) },
  });
  startLiveUpdates(store);
  void store.dispatch(api.endpoints.getTask.initiate({ taskId: 'task-1' }));
  await advanceTime(RESPONSE_DELAY_MS / 2);

  jest.mocked(openChangeFeed).mock.lastCall?.[0].onChange(changedTags);
  await advanceTime(3 * RESPONSE_DELAY_MS);
  return http.getRequests('GET /tasks/:id').length;
}

test('a change during a request for the same data repeats that request', async () => {
  expect(await countRequestsAfterChange(['tasks'])).toBe(2);
});

test('a change during a request for other data does not repeat it', async () => {
  expect(await countRequestsAfterChange(['imports'])).toBe(1);
});
