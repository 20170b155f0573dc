import { isFinishedStatus } from './stopOutcomes';

/** What the office may do with a task or a stop. The server enforces these rules; screens use them to offer actions. */

/** The age at which a driver's last contact counts as silence. */
const SILENCE_THRESHOLD_MS = 10 * 60_000;

interface OfficeTask {
  status: string;
  delivery_date: string;
}

interface OfficeStop<Status extends string = string> {
  status: Status;
  close_reason: string | null;
  withdrawn_at: string | null;
  is_current: boolean;
}

export function isTaskOpen({ status }: OfficeTask): boolean {
  return ['assigned', 'accepted', 'declined', 'in_progress'].includes(status);
}

export function canReassignTask({ status }: OfficeTask): boolean {
  return ['assigned', 'accepted', 'declined'].includes(status);
}

export function canCancelTask({ status }: OfficeTask): boolean {
  return status === 'assigned' || status === 'accepted';
}

/** A task that nobody has accepted keeps at least one stop: to give all of them away, it is reassigned. */
export function canEmptyTask({ status }: OfficeTask): boolean {
  return status === 'accepted' || status === 'in_progress';
}

export function isSilent(lastSeenAt: string, nowMs: number): boolean {
  return nowMs - Date.parse(lastSeenAt) >= SILENCE_THRESHOLD_MS;
}

/** A withdrawn or moved stop stays in its task's history, but is not part of the task's progress. */
export function isStopCounted(stop: OfficeStop): boolean {
  return stop.withdrawn_at === null && stop.close_reason !== 'moved';
}

export function isStopUnfinished(stop: OfficeStop): boolean {
  return isStopCounted(stop) && !isFinishedStatus(stop.status);
}

/** The server stores a moved stop as failed, and leaves the stops of a cancelled task pending. */
export function getStopDisplayStatus<Status extends string>(
  stop: OfficeStop<Status>,
  task: OfficeTask,
): Status | 'moved' | 'withdrawn' | 'cancelled' {
  if (stop.close_reason === 'moved') return 'moved';
  if (isFinishedStatus(stop.status)) return stop.status;
  if (stop.withdrawn_at !== null) return 'withdrawn';
  return task.status === 'cancelled' ? 'cancelled' : stop.status;
}

export function canMoveStop(stop: OfficeStop, task: OfficeTask): boolean {
  return isTaskOpen(task) && isStopUnfinished(stop);
}

export function canRescheduleStop(stop: OfficeStop): boolean {
  return stop.is_current && (stop.status === 'failed' || stop.status === 'partial');
}

export function canRecordOutcome(stop: OfficeStop, task: OfficeTask, today: string): boolean {
  const isTaskDue = ['accepted', 'in_progress', 'completed'].includes(task.status) && task.delivery_date <= today;
  // An applied sync conflict gives an outcome even to a withdrawn stop or in a cancelled task.
  return stop.is_current && (isFinishedStatus(stop.status) || (isTaskDue && stop.withdrawn_at === null));
}

export function canResetStop(stop: OfficeStop, task: OfficeTask): boolean {
  return task.status === 'in_progress' && stop.status !== 'pending' && stop.withdrawn_at === null;
}
