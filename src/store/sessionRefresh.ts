import type { AppStore } from '.';
import { runWhileVisible } from '../services/appVisibility';
import { api } from './api';
import { observeStore } from './observeStore';
import { renewTokenIfDue, saveProfile } from './session';
import { selectToken } from './slices/sessionSlice';

const selectProfileQuery = api.endpoints.getMe.select();

function refreshWhileVisible(store: AppStore): () => void {
  return runWhileVisible(() => {
    void store.dispatch(renewTokenIfDue());
    // While subscribed, the profile is refetched whenever a mutation or the socket invalidates it.
    return store.dispatch(api.endpoints.getMe.initiate(undefined, { forceRefetch: true })).unsubscribe;
  });
}

/** Keeps the signed-in profile and token current. Returns the function that stops it. */
export function startSessionRefresh(store: AppStore): () => void {
  const stopRefreshing = observeStore(store, selectToken, (token) => (token ? refreshWhileVisible(store) : undefined));
  const stopSaving = observeStore(
    store,
    (state) => selectProfileQuery(state).data,
    (me) => {
      if (me) void store.dispatch(saveProfile(me));
    },
  );
  return () => {
    stopRefreshing();
    stopSaving();
  };
}
