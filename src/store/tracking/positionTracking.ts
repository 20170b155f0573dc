import { AppState } from 'react-native';

import type { AppStore, RootState } from '..';
import { i18n } from '../../i18n';
import type { LocationAdapter } from '../../services/device';
import { createMutex } from '../mutex';
import { observeStore } from '../observeStore';
import { loadOutbox } from '../outbox/loadOutbox';
import { selectDriverId, selectLoadedTasks, selectNextItem } from '../outbox/selectors';
import { selectIsOnline } from '../slices/networkSlice';
import { selectSessionStatus } from '../slices/sessionSlice';
import { locateDevice } from './locateDevice';
import { createPositionReporter, getAttemptKey } from './positionReporter';
import { positionReceived, selectPosition, selectRecentPosition } from './positionSlice';
import { selectTrackedTask } from './trackedTask';

/** Undefined while the session or the tasks are loading: tracking that an earlier run started must then go on. */
function selectShouldTrack(state: RootState): boolean | undefined {
  const sessionStatus = selectSessionStatus(state);
  if (sessionStatus === 'restoring' || sessionStatus === 'restoreFailed') return undefined;
  if (!selectDriverId(state)) return false;
  return selectLoadedTasks(state) && selectTrackedTask(state, Date.now()) !== undefined;
}

/** Undefined until the outbox is empty, because the server refuses a position before it knows that the task started. */
function selectSyncedAttemptKey(state: RootState): string | undefined {
  const task = selectTrackedTask(state, Date.now());
  return task && selectIsOnline(state) && !selectNextItem(state) ? getAttemptKey(task) : undefined;
}

/** Shares the driver's position while a task is in progress, whichever screen is open. Returns its stop function. */
export function startPositionTracking(
  store: AppStore,
  location: LocationAdapter,
  sessionRestoration: Promise<void>,
): () => void {
  const reporter = createPositionReporter(store);
  const updateMutex = createMutex();

  async function startOrStopUpdates(): Promise<void> {
    const shouldTrack = selectShouldTrack(store.getState());
    if (shouldTrack === false) {
      await location.stopTracking();
    } else if (shouldTrack && (await location.getPermission()) === 'granted') {
      await location.startTracking({ title: i18n.t('sync:tracking.title'), body: i18n.t('sync:tracking.body') });
    }
  }

  /** Calls run one at a time, so that a stop cannot overtake a start. A failed one is repeated on the next foreground. */
  function updateTracking(): void {
    updateMutex.runExclusive(startOrStopUpdates).catch(() => undefined);
  }

  async function reportAttemptChange(): Promise<void> {
    if (!selectRecentPosition(store.getState(), Date.now())) await store.dispatch(locateDevice());
    await reporter.reportAttemptChange();
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') updateTracking();
  });
  const stopFunctions = [
    observeStore(store, selectShouldTrack, updateTracking),
    // The first fix follows a newly granted permission.
    observeStore(store, (state) => selectPosition(state) !== null, updateTracking),
    observeStore(store, selectSyncedAttemptKey, (attemptKey) => {
      if (attemptKey) void reportAttemptChange();
    }),
    location.onPosition(async ({ lat, lng }) => {
      // After a launch in the background, Android shuts the app down again once this listener has returned.
      await sessionRestoration;
      await store.dispatch(loadOutbox());
      store.dispatch(positionReceived({ lat, lng, receivedAt: Date.now() }));
      await reporter.reportIfDue();
    }),
  ];
  return () => {
    appStateSubscription.remove();
    stopFunctions.forEach((stop) => stop());
  };
}
