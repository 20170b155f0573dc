import type { Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppStore, StoreDependencies } from '.';
import { getDeviceLanguage, i18n } from '../i18n';
import { startLiveUpdates } from './liveUpdates';
import { startNetworkMonitor } from './networkMonitor';
import { observeStore } from './observeStore';
import { createHttpSender } from './outbox/httpSender';
import { startOutbox } from './outbox/outboxWorker';
import { restoreSession } from './session';
import { startSessionRefresh } from './sessionRefresh';
import { selectAppearance, selectLanguage } from './slices/preferencesSlice';
import { startPositionTracking } from './tracking/positionTracking';

async function restoreAndConnect(store: AppStore, dependencies: StoreDependencies): Promise<void> {
  await new Promise<void>((resolve) => persistStore(store as Store, null, resolve));
  observeStore(store, selectLanguage, (language) => {
    void i18n.changeLanguage(language === 'system' ? getDeviceLanguage() : language);
  });
  observeStore(store, selectAppearance, (appearance) => dependencies.adapters.setAppearance(appearance));
  startSessionRefresh(store);
  startLiveUpdates(store);
  startOutbox(store, createHttpSender(dependencies));
  await store.dispatch(restoreSession());
}

/**
 * Starts everything that runs for the life of the process. It is called outside React, because Android launches
 * the app without mounting a component to deliver a background location.
 */
export function startServices(store: AppStore): Promise<void> {
  const dependencies = store.dispatch((_dispatch, _getState, extra) => extra);
  store.dispatch(startNetworkMonitor());
  const sessionRestoration = restoreAndConnect(store, dependencies);
  // The fix that launched the app arrives before any storage read has finished, so this must not wait for one.
  startPositionTracking(store, dependencies.adapters.location, sessionRestoration);
  return sessionRestoration;
}
