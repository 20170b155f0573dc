import { nanoid } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { AppThunk } from '..';
import { toApiError } from '../api';
import { removeItems } from './itemChanges';
import type { Snapshot } from './outboxItem';
import { snapshotFailed, snapshotReceived, snapshotRequested } from './outboxSlice';
import { selectItems } from './selectors';
import type { OutboxSender } from './sender';
import { writeSnapshot } from './snapshotStorage';

/** An acknowledged item is removed only once a stored snapshot includes it, so a restart cannot undo its effect. */
function storeSnapshot(ownerId: string, snapshot: Snapshot): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await writeSnapshot(ownerId, snapshot);
    const includedIds = new Set(snapshot.includedActionIds);
    const items = selectItems(getState());
    await dispatch(
      removeItems(items.filter((item) => item.status === 'acknowledged' && includedIds.has(item.action.id))),
    );
  };
}

/** Replaces the snapshot with the server's. It never rejects: a failure becomes `snapshotError`. */
export function refreshSnapshot(sender: OutboxSender, token: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { ownerId, items } = getState().outbox;
    if (!ownerId) return;
    // `event_ids` leaves out the actions on tasks that the driver no longer has.
    const answeredIds = items.filter(({ status }) => status !== 'pending').map(({ action }) => action.id);
    const requestId = nanoid();
    dispatch(snapshotRequested(requestId));
    const response = await sender.fetchSnapshot(token).catch(toApiError);

    const state = getState().outbox;
    if (state.snapshotRequestId !== requestId) return;
    if ('error_code' in response) {
      dispatch(snapshotFailed(response));
      return;
    }
    const includedIds = new Set([...answeredIds, ...response.event_ids]);
    const includedActionIds = state.items.map(({ action }) => action.id).filter((id) => includedIds.has(id));
    const snapshot: Snapshot = copyWithStructuralSharing(state.snapshot, { tasks: response.tasks, includedActionIds });
    dispatch(snapshotReceived(snapshot));
    if (snapshot === state.snapshot && !state.items.some(({ status }) => status === 'acknowledged')) return;
    // If this fails, the stored snapshot and the stored items still give the driver's work after a restart.
    await dispatch(storeSnapshot(ownerId, snapshot)).catch(() => undefined);
  };
}
