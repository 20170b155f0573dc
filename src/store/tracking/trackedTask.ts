import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '..';
import { isStopActive } from '../../domain/driverTasks';
import type { DriverTask } from '../api';
import { selectDriverTasks, selectItems } from '../outbox/selectors';

/** A task that the driver forgot to end must not track them through the night. */
const MAX_IDLE_MS = 12 * 60 * 60 * 1000;

function getLastActionMs(task: DriverTask): number {
  const times = task.stops.flatMap(({ attempt }) =>
    attempt
      ? [
          attempt.started_at,
          attempt.arrived_at,
          attempt.receipt?.captured_at,
          attempt.feedback?.created_at,
          attempt.ended_at,
        ]
      : [],
  );
  return Math.max(...[task.started_at, ...times].map((time) => (time ? Date.parse(time) : 0)));
}

/** Of the tasks in progress, the one with the active stop, or else the one that the driver worked on last. */
const selectRunningTask = createSelector(selectDriverTasks, (tasks = []) => {
  const running = tasks
    .filter(({ status }) => status === 'in_progress')
    .map((task) => ({ task, lastActionMs: getLastActionMs(task) }))
    .sort((first, second) => second.lastActionMs - first.lastActionMs);
  return running.find(({ task }) => task.stops.some(isStopActive)) ?? running[0];
});

/** The task for which the driver's position is shared at `nowMs`. */
export function selectTrackedTask(state: RootState, nowMs: number): DriverTask | undefined {
  const running = selectRunningTask(state);
  if (!running) return undefined;
  const lastItem = selectItems(state).at(-1);
  const lastActionMs = Math.max(running.lastActionMs, lastItem ? Date.parse(lastItem.action.at) : 0);
  return nowMs - lastActionMs < MAX_IDLE_MS ? running.task : undefined;
}
