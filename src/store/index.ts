import { configureStore, type Store, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { DeviceAdapters } from '../services/device';
import { baseApi } from './api/baseApi';
import { createHttpClient } from './api/httpClient';
import { createMutex, type Mutex } from './mutex';
import { rootReducer, type RootState } from './rootReducer';
import { endRefusedSession } from './session';
import { selectToken } from './slices/sessionSlice';

export type { RootState };
export type StoreDependencies = {
  adapters: DeviceAdapters;
  httpClient: AxiosInstance;
  /** Held while the outbox is loaded or an action is saved, so that each action gets the next sequence number. */
  outboxMutex: Mutex;
};
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreDependencies, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createAppStore(adapters: DeviceAdapters, apiUrl: string): AppStore {
  const httpClient = createHttpClient({
    apiUrl,
    getToken: () => selectToken(store.getState()),
    onUnauthorized: () => void store.dispatch(endRefusedSession()),
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { adapters, httpClient, outboxMutex: createMutex() } },
        // These development checks walk the whole state on every action, which stalls a task of 500 stops.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
  return store;
}
