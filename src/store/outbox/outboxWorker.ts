import { AppState } from 'react-native';

import type { AppStore, AppThunk, RootState } from '..';
import { api } from '../api';
import { observeStore } from '../observeStore';
import { selectIsOnline } from '../slices/networkSlice';
import { selectMember, selectToken } from '../slices/sessionSlice';
import { loadOutbox } from './loadOutbox';
import type { OutboxItem } from './outboxItem';
import { ownerChanged, retryRequested, snapshotInvalidated } from './outboxSlice';
import { refreshSnapshot } from './refreshSnapshot';
import { selectDriverId, selectLoadedTasks, selectNextItem } from './selectors';
import type { OutboxSender } from './sender';
import { sendItem } from './sendItem';
import { writeTaskCache } from './taskCache';

const SNAPSHOT_RETRY_DELAY_MS = 30_000;

/** An action is confirmed and drawn first, and a run of scans causes one write. */
const TASK_CACHE_DEBOUNCE_MS = 300;

/** A new snapshot frees the acknowledged items and their files. It is fetched once this many have built up. */
const MAX_ACKNOWLEDGED_COUNT = 25;

/** Sends the waiting item and refetches the snapshot without waiting for their retry times. */
export function syncNow(): AppThunk {
  return (dispatch) => {
    void dispatch(loadOutbox());
    dispatch(retryRequested());
    dispatch(snapshotInvalidated());
  };
}

function selectOwnerToken(state: RootState): string | null {
  const { loadStatus, ownerId } = state.outbox;
  return loadStatus === 'loaded' && ownerId === selectDriverId(state) ? selectToken(state) : null;
}

function shouldRefetchAfter({ action }: OutboxItem, state: RootState): boolean {
  if (selectNextItem(state)) return false;
  const { items, tasks } = state.outbox;
  const taskStatus = tasks?.find(({ id }) => id === action.task_id)?.status;
  const acknowledgedCount = items.filter(({ status }) => status === 'acknowledged').length;
  return taskStatus === 'completed' || taskStatus === 'declined' || acknowledgedCount >= MAX_ACKNOWLEDGED_COUNT;
}

/** Sends one item at a time, in order. The snapshot is refetched only while nothing can be sent. */
function startSendLoop(store: AppStore, sender: OutboxSender): () => void {
  let isSending = false;
  let isStopped = false;

  async function sendDueItem(item: OutboxItem, token: string): Promise<void> {
    isSending = true;
    await store.dispatch(sendItem(item, sender, token));
    // Invalidating the tag also reloads the driver's history.
    if (shouldRefetchAfter(item, store.getState())) store.dispatch(api.util.invalidateTags(['tasks']));
    isSending = false;
    startNextRequest();
  }

  function startNextRequest(): void {
    const state = store.getState();
    const token = selectOwnerToken(state);
    if (isSending || isStopped || !token) return;
    const item = selectNextItem(state);
    if (item && (item.nextRetryAt ?? 0) <= Date.now()) {
      void sendDueItem(item, token);
    } else if (state.outbox.isSnapshotStale && !state.outbox.snapshotRequestId) {
      void store.dispatch(refreshSnapshot(sender, token));
    }
  }

  const unsubscribe = store.subscribe(startNextRequest);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

function startTimer(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

function startTaskCacheWriter(store: AppStore): () => void {
  return observeStore(store, selectLoadedTasks, (tasks) => {
    const { ownerId } = store.getState().outbox;
    if (!ownerId || !tasks) return undefined;
    return startTimer(() => void writeTaskCache({ ownerId, tasks }), TASK_CACHE_DEBOUNCE_MS);
  });
}

/**
 * Runs the outbox of whichever member is signed in. It is loaded in any role, because a former driver can have
 * unsent items, and sends only for a driver. Returns the function that stops it.
 */
export function startOutbox(store: AppStore, sender: OutboxSender): () => void {
  const { dispatch } = store;
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') dispatch(syncNow());
  });
  const stopFunctions = [
    startSendLoop(store, sender),
    startTaskCacheWriter(store),
    observeStore(
      store,
      (state) => selectMember(state)?.id ?? null,
      (memberId) => {
        dispatch(ownerChanged(memberId));
        void dispatch(loadOutbox());
      },
    ),
    observeStore(store, selectDriverId, (driverId) => {
      if (!driverId) return;
      dispatch(retryRequested());
      dispatch(snapshotInvalidated());
    }),
    observeStore(store, selectIsOnline, (isOnline) => {
      if (isOnline) dispatch(retryRequested());
    }),
    observeStore(
      store,
      (state) => selectNextItem(state)?.nextRetryAt,
      (retryAt) => (retryAt ? startTimer(() => dispatch(retryRequested()), retryAt - Date.now()) : undefined),
    ),
    observeStore(
      store,
      (state) => state.outbox.snapshotError,
      (error) => error && startTimer(() => dispatch(snapshotInvalidated()), SNAPSHOT_RETRY_DELAY_MS),
    ),
  ];
  return () => {
    appStateSubscription.remove();
    stopFunctions.forEach((stop) => stop());
  };
}
