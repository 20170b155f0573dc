import type { AppStore, AppThunk } from '.';
import { runWhileVisible } from '../services/appVisibility';
import { openChangeFeed } from '../services/changeFeed';
import { addTagTypes, api } from './api';
import { observeStore } from './observeStore';
import { selectIsOnline } from './slices/networkSlice';
import { selectMember, selectToken } from './slices/sessionSlice';

/** Their queries are costly, and no screen shows them live. */
const UNPOLLED_TAGS: string[] = ['addresses', 'imports', 'reports'];

function followChanges(token: string): AppThunk<() => void> {
  return (dispatch, getState, { httpClient }) =>
    openChangeFeed({
      apiUrl: httpClient.getUri(),
      token,
      onChange: (tags) => dispatch(api.util.invalidateTags(addTagTypes.filter((tag) => tags.includes(tag)))),
      onPoll: () => {
        if (!selectIsOnline(getState())) return;
        dispatch(api.util.invalidateTags(addTagTypes.filter((tag) => !UNPOLLED_TAGS.includes(tag))));
      },
    });
}

/** Refetches what the server says has changed, for as long as a member is signed in and the app is visible. */
export function startLiveUpdates(store: AppStore): () => void {
  const stopFollowing = observeStore(
    store,
    (state) => (selectMember(state) ? selectToken(state) : null),
    (token) => (token ? runWhileVisible(() => store.dispatch(followChanges(token))) : undefined),
  );
  const stopRefetching = observeStore(store, selectIsOnline, (isOnline) => {
    if (isOnline) store.dispatch(api.util.invalidateTags([...addTagTypes]));
  });
  return () => {
    stopFollowing();
    stopRefetching();
  };
}
