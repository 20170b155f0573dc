import { createSlice, current, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import type { TaskStop } from '../../domain/driverTasks';
import { findInterruptedStop, projectInterruptedStop } from '../../domain/interruptedStop';
import { projectAction } from '../../domain/taskProjection';
import { api, type ApiError, type DriverTask } from '../api';
import type { StoredItems } from './itemStorage';
import type { OutboxItem, Snapshot } from './outboxItem';
import type { TaskCache } from './taskCache';

export type OutboxState = StoredItems & {
  ownerId: string | null;
  loadStatus: 'loading' | 'loaded' | 'failed';
  snapshot: Snapshot | null;
  /**
   * The snapshot's tasks with the items applied. It is state and not a selector, so a new item costs one step.
   * While `loadStatus` is `loading`, it holds the task cache.
   */
  tasks: DriverTask[] | undefined;
  /** The stop whose attempt the office ended last. It is kept so that a form that is open can still be saved. */
  interruptedStop: TaskStop | undefined;
  isSnapshotStale: boolean;
  /** The snapshot request in flight. An earlier request's response is ignored. */
  snapshotRequestId: string | null;
  snapshotError: ApiError | undefined;
  /** The server's key for each local file that this run of the app has uploaded. */
  mediaKeys: Record<string, string>;
  retryRequestCount: number;
};

const initialState: OutboxState = {
  ownerId: null,
  loadStatus: 'loading',
  items: [],
  unreadableCount: 0,
  snapshot: null,
  tasks: undefined,
  interruptedStop: undefined,
  isSnapshotStale: true,
  snapshotRequestId: null,
  snapshotError: undefined,
  mediaKeys: {},
  retryRequestCount: 0,
};

function projectTasks({ snapshot, items }: Pick<OutboxState, 'snapshot' | 'items'>): DriverTask[] | undefined {
  const includedIds = new Set(snapshot?.includedActionIds);
  const actions = items.map((item) => item.action).filter(({ id }) => !includedIds.has(id));
  return snapshot ? actions.reduce(projectAction, snapshot.tasks) : undefined;
}

function reprojectTasks(draft: OutboxState): void {
  const state = current(draft);
  // Unchanged tasks and stops keep their identity, so screens skip rendering them.
  const tasks = copyWithStructuralSharing(state.tasks, projectTasks(state));
  draft.tasks = tasks;
  draft.interruptedStop = findInterruptedStop(state.tasks, tasks) ?? state.interruptedStop;
}

/** Each reducer of an asynchronous result ignores one that belongs to an earlier owner. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    ownerChanged: (_state, { payload: ownerId }: PayloadAction<string | null>) => ({ ...initialState, ownerId }),
    taskCacheLoaded: (state, { payload }: PayloadAction<TaskCache>) => {
      if (payload.ownerId === state.ownerId && state.loadStatus === 'loading') state.tasks = payload.tasks;
    },
    outboxLoaded: (state, { payload }: PayloadAction<StoredItems & { ownerId: string; snapshot: Snapshot | null }>) => {
      if (payload.ownerId !== state.ownerId || state.loadStatus === 'loaded') return;
      Object.assign(state, payload, { loadStatus: 'loaded', tasks: projectTasks(payload) });
    },
    outboxLoadFailed: (state, { payload: ownerId }: PayloadAction<string>) => {
      if (ownerId !== state.ownerId || state.loadStatus !== 'loading') return;
      Object.assign(state, { loadStatus: 'failed', tasks: undefined });
    },
    itemAdded: (state, { payload: item }: PayloadAction<OutboxItem>) => {
      const { ownerId, items, tasks, interruptedStop } = current(state);
      if (item.ownerId !== ownerId) return;
      // Immer would visit every item of an array that is not frozen yet.
      state.items = freeze([...items, freeze(item, true)]);
      state.tasks = tasks && projectAction(tasks, item.action);
      state.interruptedStop = interruptedStop && projectInterruptedStop(interruptedStop, item.action);
    },
    itemUpdated: (state, { payload: item }: PayloadAction<OutboxItem>) => {
      if (item.ownerId !== state.ownerId) return;
      state.items = current(state).items.map((other) => (other.action.id === item.action.id ? item : other));
      if ('code_verified' in item.action) reprojectTasks(state);
      // A refusal means that the office has changed something.
      if (item.status === 'failed') state.isSnapshotStale = true;
    },
    itemRequeued: (state, { payload: actionId }: PayloadAction<string>) => {
      if (!state.snapshot) return;
      // The snapshot, and any that is on its way, counted the item as answered.
      state.snapshot.includedActionIds = state.snapshot.includedActionIds.filter((id) => id !== actionId);
      Object.assign(state, { snapshotRequestId: null, isSnapshotStale: true });
      reprojectTasks(state);
    },
    itemsRemoved: (state, { payload: actionIds }: PayloadAction<string[]>) => {
      const removedIds = new Set(actionIds);
      state.items = current(state).items.filter(({ action }) => !removedIds.has(action.id));
      reprojectTasks(state);
    },
    retryRequested: (state) => {
      state.retryRequestCount += 1;
      const nextItem = state.items.find(({ status }) => status === 'pending');
      if (nextItem) nextItem.nextRetryAt = null;
    },
    mediaUploaded: (state, { payload }: PayloadAction<{ fileName: string; key: string }>) => {
      state.mediaKeys[payload.fileName] = payload.key;
    },
    snapshotInvalidated: (state) => {
      state.isSnapshotStale = true;
    },
    snapshotRequested: (state, { payload: requestId }: PayloadAction<string>) => {
      state.snapshotRequestId = requestId;
      state.isSnapshotStale = false;
    },
    snapshotReceived: (state, { payload: snapshot }: PayloadAction<Snapshot>) => {
      Object.assign(state, { snapshot, snapshotRequestId: null, snapshotError: undefined });
      reprojectTasks(state);
    },
    snapshotFailed: (state, { payload: error }: PayloadAction<ApiError>) => {
      Object.assign(state, { snapshotRequestId: null, snapshotError: error });
    },
  },
  extraReducers: (builder) => {
    // Socket messages, polling and reconnecting all arrive as invalidated tags.
    builder.addMatcher(api.util.invalidateTags.match, (state, { payload: tags }) => {
      if (tags.includes('tasks')) state.isSnapshotStale = true;
    });
  },
});

export const {
  ownerChanged,
  taskCacheLoaded,
  outboxLoaded,
  outboxLoadFailed,
  itemAdded,
  itemUpdated,
  itemRequeued,
  itemsRemoved,
  retryRequested,
  mediaUploaded,
  snapshotInvalidated,
  snapshotRequested,
  snapshotReceived,
  snapshotFailed,
} = outboxSlice.actions;
