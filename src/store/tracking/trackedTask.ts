import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '..';
import { isStopActive } from '../../domain/driverTasks';
import type { DriverStop, DriverTask } from '../api';
import { selectItems, selectLoadedTasks } from '../outbox/selectors';

/** A task that the driver forgot to end must not track them through the night. */
const MAX_IDLE_MS = 12 * 60 * 60 * 1000;

/** The times that can be the stop's latest. This runs for every stop after each action, so it lists no others. */
function listLatestTimes({ attempt }: DriverStop): (string | null | undefined)[] {
  if (!attempt) return [];
  if (attempt.ended_at) return [attempt.ended_at];
  return [attempt.started_at, attempt.arrived_at, attempt.receipt?.captured_at, attempt.feedback?.created_at];
}

function getLastActionMs(task: DriverTask): number {
  const times = [task.started_at, ...task.stops.flatMap(listLatestTimes)];
  return Math.max(...times.map((time) => (time ? Date.parse(time) : 0)));
}

/** Of the tasks in progress, the one with the active stop, or else the one that the driver worked on last. */
const selectRunningTask = createSelector(selectLoadedTasks, (tasks = []) => {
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
