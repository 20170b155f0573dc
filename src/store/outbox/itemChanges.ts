import type { AppThunk } from '..';
import { deleteItems, writeItem } from './itemStorage';
import type { OutboxItem } from './outboxItem';
import { itemRequeued, itemsRemoved, itemUpdated } from './outboxSlice';
import { writeSnapshot } from './snapshotStorage';

export function updateItem(item: OutboxItem): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { ownerId, loadStatus, items } = getState().outbox;
    const isLoaded = ownerId === item.ownerId && loadStatus === 'loaded';
    // An item that was discarded during its request must not be stored again.
    if (isLoaded && !items.some(({ action }) => action.id === item.action.id)) return;
    // If this write fails, the item is sent again after a restart, and the server repeats its answer.
    await writeItem(item).catch(() => undefined);
    dispatch(itemUpdated(item));
  };
}

/** Queues failed items again, under their own client ids and in their original order. */
export function resendItems(items: readonly OutboxItem[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const item of items) {
      await dispatch(updateItem({ ...item, status: 'pending', failureCount: 0, nextRetryAt: null, lastError: null }));
      dispatch(itemRequeued(item.action.id));
    }
    // The stored snapshot counts the items as answered, which would hide their effect after a restart.
    const { ownerId, snapshot } = getState().outbox;
    if (ownerId && snapshot) await writeSnapshot(ownerId, snapshot).catch(() => undefined);
  };
}

/** Files are deleted last, so that a stored item never names a missing file. */
export function removeItems(items: readonly OutboxItem[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    if (items.length === 0) return;
    await deleteItems(items);
    dispatch(itemsRemoved(items.map(({ action }) => action.id)));
    await Promise.all(items.flatMap((item) => item.fileNames).map((name) => adapters.files.deleteMedia(name)));
  };
}
