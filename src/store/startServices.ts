import type { Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppStore } from '.';
import { startNetworkMonitor } from './networkMonitor';
import { restoreSession } from './session';

/**
 * Starts everything that runs for the life of the process. It is called outside React, because Android launches
 * the app without mounting a component to deliver a background location.
 */
export async function startServices(store: AppStore): Promise<void> {
  store.dispatch(startNetworkMonitor());
  await new Promise<void>((resolve) => persistStore(store as Store, null, resolve));
  await store.dispatch(restoreSession());
}
