/** Builders that check the rules for an action against the driver's current tasks. */
import { toWallClock } from '../../i18n/wallClock';
import type { RootState } from '..';
import type { AttemptDetails, DriverActionType, TaskDetails } from '../../domain/driverAction';
import { findStopRefusal, findTaskStop, type TaskStop } from '../../domain/driverTasks';
import { findRefusal } from '../../domain/transitions';
import type { DriverTask, ErrorCode } from '../api';
import { selectCompany } from '../slices/sessionSlice';
import type { ActionDraft } from './enqueue';
import { OutboxError } from './outboxError';
import { selectDriverTasks, selectInterruptedStop } from './selectors';

export function requireNoRefusal(type: DriverActionType, refusal: ErrorCode | undefined): void {
  if (refusal) throw new OutboxError(refusal, `type=${type} is refused: ${refusal}.`);
}

export function requireTask(state: RootState, taskId: string): DriverTask {
  const task = selectDriverTasks(state)?.find(({ id }) => id === taskId);
  if (!task) throw new OutboxError('not_found', `The driver has no task with taskId=${taskId}.`);
  return task;
}

export function requireStop(state: RootState, stopId: string): TaskStop {
  const taskStop = findTaskStop(selectDriverTasks(state) ?? [], ({ id }) => id === stopId);
  if (!taskStop) throw new OutboxError('not_found', `The driver has no stop with stopId=${stopId}.`);
  return taskStop;
}

export function requireAllowedStop(state: RootState, stopId: string, type: DriverActionType): TaskStop {
  const taskStop = requireStop(state, stopId);
  const today = toWallClock(Date.now(), selectCompany(state)?.time_zone).format('YYYY-MM-DD');
  requireNoRefusal(type, findStopRefusal(type, taskStop, selectDriverTasks(state) ?? [], today));
  return taskStop;
}

export function buildTaskDraft(state: RootState, taskId: string, details: TaskDetails): ActionDraft {
  const task = requireTask(state, taskId);
  requireNoRefusal(details.type, findRefusal(details.type, { task_status: task.status }));
  return { task, details };
}

export function buildAttemptDraft(state: RootState, stopId: string, details: AttemptDetails): ActionDraft & TaskStop {
  const { task, stop } = requireAllowedStop(state, stopId, details.type);
  if (!stop.attempt) throw new OutboxError('attempt_not_active', `stopId=${stopId} has no attempt.`);
  return { task, stop, details: { ...details, stop_id: stopId, attempt_id: stop.attempt.id } };
}

/** Unlike other actions, proof is also saved for an interrupted stop. The server stores it as a sync conflict. */
export function buildProofDraft(state: RootState, stopId: string, details: AttemptDetails): ActionDraft & TaskStop {
  const interrupted = selectInterruptedStop(state);
  if (interrupted?.stop.id !== stopId || !interrupted.stop.attempt) return buildAttemptDraft(state, stopId, details);
  return { ...interrupted, details: { ...details, stop_id: stopId, attempt_id: interrupted.stop.attempt.id } };
}
