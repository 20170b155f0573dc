import type { AppThunk } from '..';
import { readItems } from './itemStorage';
import { outboxLoaded, outboxLoadFailed, taskCacheLoaded } from './outboxSlice';
import { readSnapshot } from './snapshotStorage';
import { readTaskCache } from './taskCache';

function readOutbox(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().outbox.loadStatus === 'loaded') return;
    const taskCache = await readTaskCache();
    if (taskCache) dispatch(taskCacheLoaded(taskCache));

    const stored = await Promise.all([readItems(ownerId), readSnapshot(ownerId)]).catch(() => null);
    if (!stored) {
      // Treating this as an empty queue would send later actions before the stored ones.
      dispatch(outboxLoadFailed(ownerId));
      return;
    }
    const [{ items, unreadableCount }, snapshot] = stored;
    const dueItems = items.map((item) => ({ ...item, nextRetryAt: null }));
    dispatch(outboxLoaded({ ownerId, items: dueItems, unreadableCount, snapshot }));
  };
}

/** Shows the task cache, then reads the owner's items and snapshot, unless they are loaded. It needs no network. */
export function loadOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { outboxMutex }) => {
    const { ownerId } = getState().outbox;
    if (ownerId) await outboxMutex.runExclusive(() => dispatch(readOutbox(ownerId)));
  };
}
