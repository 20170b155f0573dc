import type { AppThunk, RootState } from '..';
import type { Coordinates } from '../../domain/distance';
import type { StopDetails, TaskDetails } from '../../domain/driverAction';
import type { DriverStop, DriverTask } from '../api';
import { selectRecentPosition } from '../tracking/positionSlice';
import { deleteItems, writeItem } from './itemStorage';
import { OutboxError } from './outboxError';
import type { OutboxItem } from './outboxItem';
import { itemAdded } from './outboxSlice';

export type ActionDraft = {
  task: DriverTask;
  stop?: DriverStop;
  details: TaskDetails | StopDetails;
  /** Defaults to the latest fix, if that is recent. */
  position?: Coordinates | null;
  /** Temporary images, which are copied to durable storage under `name`. */
  images?: { uri: string; name: string }[];
};

/** Checks the rules against `state`, and throws an `OutboxError` if they refuse. Undefined means nothing to save. */
type DraftBuilder = (state: RootState) => ActionDraft | undefined;

function saveAction(buildDraft: DraftBuilder, at: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState, { adapters }) => {
    const state = getState();
    const { ownerId, loadStatus, items } = state.outbox;
    if (!ownerId || loadStatus !== 'loaded') {
      throw new OutboxError('storage_failed', `The outbox of ownerId=${ownerId} has loadStatus=${loadStatus}.`);
    }
    const draft = buildDraft(state);
    if (!draft) return undefined;
    const { task, stop, details, images = [], position: fix = selectRecentPosition(state, Date.now()) } = draft;
    const position = fix && { lat: fix.lat, lng: fix.lng };
    const item: OutboxItem = {
      ownerId,
      sequence: (items.at(-1)?.sequence ?? 0) + 1,
      action: { ...details, id: adapters.createId(), task_id: task.id, at, position },
      subject: { taskRef: task.ref, stopNumber: stop?.number, address: stop?.address },
      fileNames: images.map(({ name }) => name),
      status: 'pending',
      failureCount: 0,
      nextRetryAt: null,
      lastError: null,
    };
    try {
      await Promise.all(images.map(({ uri, name }) => adapters.files.saveMedia(uri, name)));
      await writeItem(item);
    } catch (error) {
      // iOS keeps a rejected write in memory, and would store it with the next one.
      await deleteItems([item]).catch(() => undefined);
      await Promise.allSettled(item.fileNames.map((name) => adapters.files.deleteMedia(name)));
      throw new OutboxError('storage_failed', `Saving type=${details.type} failed: ${String(error)}`);
    }
    dispatch(itemAdded(item));
    return item.action.id;
  };
}

/**
 * Stores an action and then applies it to the driver's tasks. Resolves to its client id without waiting for the network.
 * It waits for a load or an action in progress, so the second of a double tap is checked against the result of the first.
 */
export function enqueueAction(buildDraft: DraftBuilder): AppThunk<Promise<string | undefined>> {
  return (dispatch, _getState, { outboxMutex }) => {
    const at = new Date().toISOString();
    return outboxMutex.runExclusive(() => dispatch(saveAction(buildDraft, at)));
  };
}
