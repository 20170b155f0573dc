import type { AppThunk } from '..';
import { readItems } from './itemStorage';
import { outboxLoaded, outboxLoadFailed } from './outboxSlice';
import { readSnapshot } from './snapshotStorage';

/** Reads the owner's items and snapshot, unless they are loaded. It needs no network. */
export function loadOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { ownerId, loadStatus } = getState().outbox;
    if (!ownerId || loadStatus === 'loaded') return;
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
