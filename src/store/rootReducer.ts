import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from './api';
import { outboxSlice } from './outbox/outboxSlice';
import { networkSlice } from './slices/networkSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { readCacheSlice } from './slices/readCacheSlice';
import { sessionSlice } from './slices/sessionSlice';
import { positionSlice } from './tracking/positionSlice';

const READ_CACHE_WRITE_INTERVAL_MS = 1000;

export const rootReducer = combineReducers({
  api: api.reducer,
  network: networkSlice.reducer,
  outbox: outboxSlice.reducer,
  position: positionSlice.reducer,
  session: sessionSlice.reducer,
  preferences: persistReducer({ key: 'preferences', storage: AsyncStorage }, preferencesSlice.reducer),
  readCache: persistReducer(
    { key: 'readCache', storage: AsyncStorage, throttle: READ_CACHE_WRITE_INTERVAL_MS },
    readCacheSlice.reducer,
  ),
});

export type RootState = ReturnType<typeof rootReducer>;
