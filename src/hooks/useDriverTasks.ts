import { useCallback, useState } from 'react';

import type { RootState } from '../store';
import type { ApiError, DriverTask } from '../store/api';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { OutboxError } from '../store/outbox/outboxError';
import { syncNow } from '../store/outbox/outboxWorker';
import { selectDriverTasks } from '../store/outbox/selectors';

const LOAD_ERROR = new OutboxError('storage_failed', 'The outbox could not be read.');

interface DriverTasksResult {
  /** The last snapshot with the outbox applied. It stays available with no network. */
  tasks: DriverTask[] | undefined;
  isLoading: boolean;
  /** True only for a refresh that `refresh` started. */
  isRefreshing: boolean;
  /** Why the last refresh failed. `tasks` may still hold the cached tasks. */
  error: ApiError | undefined;
  refresh(): void;
}

function selectError({ outbox }: RootState): ApiError | undefined {
  return outbox.loadStatus === 'failed' ? LOAD_ERROR : outbox.snapshotError;
}

function selectIsSnapshotAwaited({ outbox }: RootState): boolean {
  return outbox.loadStatus === 'loaded' && (outbox.isSnapshotStale || outbox.snapshotRequestId !== null);
}

export function useDriverTasks(): DriverTasksResult {
  const dispatch = useAppDispatch();
  const tasks = useAppSelector(selectDriverTasks);
  const error = useAppSelector(selectError);
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);
  const isRefreshing = useAppSelector((state) => isRefreshRequested && selectIsSnapshotAwaited(state));
  if (isRefreshRequested && !isRefreshing) setIsRefreshRequested(false);

  const refresh = useCallback(() => {
    dispatch(syncNow());
    setIsRefreshRequested(true);
  }, [dispatch]);

  return { tasks, isLoading: !tasks && !error, isRefreshing, error, refresh };
}

export function useHasTaskInProgress(): boolean {
  return useAppSelector((state) => selectDriverTasks(state)?.some(({ status }) => status === 'in_progress') ?? false);
}
