import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { AppThunk } from '.';
import { isConnectionError, toApiError } from './api/apiError';
import { setOnline } from './slices/networkSlice';

const CHECK_TIMEOUT_MS = 10_000;
/** A refresh cancels the running check, so failed requests leave it enough time to time out. */
const MIN_REFRESH_INTERVAL_MS = CHECK_TIMEOUT_MS + 1000;

/** Keeps `network.isOnline` in step with whether the server answers. Returns the function that stops it. */
export function startNetworkMonitor(): AppThunk<() => void> {
  return (dispatch, _getState, { httpClient }) => {
    // NetInfo's defaults ask Google, or Android's own check, neither of which can see a server on a private network.
    NetInfo.configure({
      reachabilityUrl: httpClient.getUri({ url: '/health' }),
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.ok,
      reachabilityRequestTimeout: CHECK_TIMEOUT_MS,
      useNativeReachability: false,
    });
    const removeListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Null means that a check is running, so the last known state stands.
      const isOnline = isConnected === false ? false : isInternetReachable;
      if (typeof isOnline === 'boolean') dispatch(setOnline(isOnline));
    });

    let refreshedAtMs = -Infinity;
    // NetInfo would otherwise take up to a minute to notice a server that stopped answering.
    const interceptorId = httpClient.interceptors.response.use(null, (error: unknown) => {
      if (isConnectionError(toApiError(error)) && Math.abs(Date.now() - refreshedAtMs) > MIN_REFRESH_INTERVAL_MS) {
        refreshedAtMs = Date.now();
        void NetInfo.refresh();
      }
      throw error;
    });
    // iOS reports no network change that happened while the app was in the background.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void NetInfo.refresh();
    });

    return () => {
      removeListener();
      httpClient.interceptors.response.eject(interceptorId);
      appStateSubscription.remove();
    };
  };
}
