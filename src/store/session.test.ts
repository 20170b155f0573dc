import {
  buildMe,
  createErrorResponse,
  createFakeAdapters,
  createTestStore,
  NETWORK_FAILURE,
  TEST_TOKEN,
} from '../testing';
import type { FakeAdapters } from '../testing';
import { api } from './api';
import { renewTokenIfDue, restoreSession, signOut, startSession } from './session';
import { selectMember, selectSessionStatus, selectToken, tokenRenewed } from './slices/sessionSlice';

async function signInOnEarlierRun(): Promise<FakeAdapters> {
  const { store, adapters } = createTestStore({ role: null, http: { 'GET /me': buildMe('driver') } });
  await store.dispatch(startSession('stored-token'));
  return adapters;
}

test('a cold start with no network opens signed in', async () => {
  const adapters = await signInOnEarlierRun();
  const { store } = createTestStore({ role: null, adapters, http: { 'GET /me': NETWORK_FAILURE } });

  await store.dispatch(restoreSession());

  expect(selectMember(store.getState())?.role).toBe('driver');
});

test('an unreadable token is not a sign-out', async () => {
  const adapters = createFakeAdapters();
  jest.mocked(adapters.tokenStorage.readToken).mockRejectedValue(new Error('keychain is locked'));
  const { store } = createTestStore({ role: null, adapters });

  await store.dispatch(restoreSession());

  expect(selectSessionStatus(store.getState())).toBe('restoreFailed');
  expect(adapters.tokenStorage.deleteToken).not.toHaveBeenCalled();
});

test('a failed company switch keeps the current session', async () => {
  const { store } = createTestStore({ http: { 'GET /me': NETWORK_FAILURE } });

  await expect(store.dispatch(startSession('other-token'))).rejects.toMatchObject({ error_code: 'network_error' });

  expect(selectToken(store.getState())).toBe(TEST_TOKEN);
});

test('a 401 returns to sign-in and deletes the token', async () => {
  const { store, adapters } = createTestStore({ http: { 'GET /customers': createErrorResponse(401, 'unauthorized') } });

  await store.dispatch(api.endpoints.listCustomers.initiate({}));

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
  expect(adapters.tokenStorage.deleteToken).toHaveBeenCalled();
});

test('a late 401 for a replaced token keeps the session', async () => {
  const { store, http } = createTestStore();
  http.setRoutes({
    'GET /customers': () => {
      store.dispatch(tokenRenewed('new-token'));
      return createErrorResponse(401, 'unauthorized');
    },
  });

  await store.dispatch(api.endpoints.listCustomers.initiate({}));

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('signing out revokes the token that was in use', async () => {
  const { store, http } = createTestStore({ http: { 'POST /auth/signout': null } });

  await store.dispatch(signOut());

  expect(http.getRequests('POST /auth/signout')).toMatchObject([{ authorization: `Bearer ${TEST_TOKEN}` }]);
});

test('signing out works with no network', async () => {
  const { store } = createTestStore({ http: { 'POST /auth/signout': NETWORK_FAILURE } });

  await store.dispatch(signOut());

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test.each([
  [23, 'first-token'],
  [25, 'renewed-token'],
])('%i hours after sign-in, the stored token is %s', async (hourCount, expectedToken) => {
  const http = { 'GET /me': buildMe('driver'), 'POST /auth/renew': { token: 'renewed-token' } };
  const { store, adapters } = createTestStore({ role: null, http });
  await store.dispatch(startSession('first-token'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hourCount * 3_600_000);

  await store.dispatch(renewTokenIfDue());
  clock.mockRestore();

  expect(await adapters.tokenStorage.readToken()).toBe(expectedToken);
});
