import { api } from '.';
import type { AppStore } from '..';
import { buildMe, createErrorResponse, createTestStore, NETWORK_FAILURE, type TestStore } from '../../testing';
import { endSession } from '../session';
import { READ_CACHE_MAX_CHARACTERS, responseCached } from '../slices/readCacheSlice';
import { sessionStarted } from '../slices/sessionSlice';

const PAGE = { items: [{ id: 'customer-1', name: 'Corner Pharmacy' }], next_cursor: null };

function fetchCustomers(store: AppStore): Promise<unknown> {
  store.dispatch(api.util.resetApiState());
  return store.dispatch(api.endpoints.listCustomers.initiate({})).unwrap();
}

async function createOfflineStore(): Promise<TestStore> {
  const testStore = createTestStore({ http: { 'GET /customers': PAGE } });
  await fetchCustomers(testStore.store);
  testStore.http.setRoutes({ 'GET /customers': NETWORK_FAILURE });
  return testStore;
}

test('an offline read gets the last response', async () => {
  const { store } = await createOfflineStore();

  expect(await fetchCustomers(store)).toEqual(PAGE);
});

test('a refusal is never hidden by the cache', async () => {
  const { store, http } = await createOfflineStore();
  http.setRoutes({ 'GET /customers': createErrorResponse(403, 'forbidden') });

  await expect(fetchCustomers(store)).rejects.toMatchObject({ status: 403 });
});

test('another member gets nothing from the cache', async () => {
  const { store } = await createOfflineStore();
  store.dispatch(sessionStarted({ token: 'other-token', me: buildMe('dispatcher', { id: 'other-member' }) }));

  await expect(fetchCustomers(store)).rejects.toMatchObject({ error_code: 'network_error' });
});

test('signing out empties the cache', async () => {
  const { store } = await createOfflineStore();

  await store.dispatch(endSession());

  expect(store.getState().readCache.entries).toEqual([]);
});

test('the oldest response is evicted at the size limit', () => {
  const { store } = createTestStore();
  const json = 'x'.repeat(READ_CACHE_MAX_CHARACTERS * 0.4);

  for (const key of ['first', 'second', 'third']) store.dispatch(responseCached({ key, json }));

  expect(store.getState().readCache.entries.map(({ key }) => key)).toEqual(['third', 'second']);
});
