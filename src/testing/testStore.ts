import { createAppStore, type AppStore } from '../store';
import { baseApi } from '../store/api/baseApi';
import type { Me, Role } from '../store/api';
import { sessionEnded, sessionStarted } from '../store/slices/sessionSlice';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { createFakeHttp, type FakeHttp, type FakeRoutes } from './fakeHttp';
import { buildMe, TEST_TOKEN } from './sessionFixtures';

export type TestStoreOptions = {
  /** Null starts signed out. Defaults to a dispatcher. */
  role?: Role | null;
  /** Replaces the profile that `role` would give. */
  me?: Me;
  http?: FakeRoutes;
  adapters?: FakeAdapters;
};

export type TestStore = { store: AppStore; http: FakeHttp; adapters: FakeAdapters };

const createdStores: AppStore[] = [];

// RTK Query's cache timers would keep the process alive after the last test.
afterEach(() => createdStores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState())));

/** The real store over fake adapters and a fake transport. No service is started. */
export function createTestStore(options: TestStoreOptions = {}): TestStore {
  const { role = 'dispatcher', me = role && buildMe(role), adapters = createFakeAdapters() } = options;
  const http = createFakeHttp(options.http);
  const store = createAppStore(adapters, 'https://api.example.com');
  store.dispatch((_dispatch, _getState, { httpClient }) => {
    httpClient.defaults.adapter = http.adapter;
  });
  store.dispatch(me ? sessionStarted({ token: TEST_TOKEN, me }) : sessionEnded());
  createdStores.push(store);
  return { store, http, adapters };
}
