import type { Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppStore } from '.';
import { getDeviceLanguage, i18n } from '../i18n';
import { startLiveUpdates } from './liveUpdates';
import { startNetworkMonitor } from './networkMonitor';
import { observeStore } from './observeStore';
import { createHttpSender } from './outbox/httpSender';
import { startOutbox } from './outbox/outboxWorker';
import { restoreSession } from './session';
import { startSessionRefresh } from './sessionRefresh';
import { selectLanguage } from './slices/preferencesSlice';
import { startPositionTracking } from './tracking/positionTracking';

/**
 * Starts everything that runs for the life of the process. It is called outside React, because Android launches
 * the app without mounting a component to deliver a background location.
 */
export async function startServices(store: AppStore): Promise<void> {
  store.dispatch(startNetworkMonitor());
  await new Promise<void>((resolve) => persistStore(store as Store, null, resolve));
  observeStore(store, selectLanguage, (language) => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
  });
  startSessionRefresh(store);
  startLiveUpdates(store);
  const dependencies = store.dispatch((_dispatch, _getState, extra) => extra);
  startOutbox(store, createHttpSender(dependencies));
  startPositionTracking(store, dependencies.adapters.location);
  await store.dispatch(restoreSession());
}
