import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createTestStore, TIMEOUT_FAILURE } from '../testing';
import { startNetworkMonitor } from './networkMonitor';
import { refreshSession } from './session';
import { selectIsOnline } from './slices/networkSlice';

function getOnlineState(reachabilityReports: (boolean | null)[]): boolean {
  const { store } = createTestStore();
  store.dispatch(startNetworkMonitor());
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  for (const isInternetReachable of reachabilityReports)
    listener?.({ isConnected: true, isInternetReachable } as NetInfoState);
  return selectIsOnline(store.getState());
}

test('reachability is checked against our own server', () => {
  createTestStore().store.dispatch(startNetworkMonitor());

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health', useNativeReachability: false }),
  );
});

test('a connection that cannot reach the server is offline', () => {
  expect(getOnlineState([false])).toBe(false);
});

test.each([true, false])('a running check keeps the last state (%s)', (lastState) => {
  expect(getOnlineState([lastState, null])).toBe(lastState);
});

test('requests that keep timing out do not restart a running check', async () => {
  jest.useFakeTimers();
  const { store } = createTestStore({ http: { 'GET /me': TIMEOUT_FAILURE } });
  store.dispatch(startNetworkMonitor());

  for (let requestCount = 0; requestCount < 3; requestCount++) {
    await store.dispatch(refreshSession()).catch(() => undefined);
    jest.advanceTimersByTime(3000);
  }

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
