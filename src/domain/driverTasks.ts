import type { DriverStop, DriverTask, ErrorCode } from '../store/api/generated';
import type { DriverActionType } from './driverAction';
import { isFinishedStatus } from './stopOutcomes';
import { findRefusal } from './transitions';

export type TaskStop = { task: DriverTask; stop: DriverStop };

export function isStopActive({ status }: Pick<DriverStop, 'status'>): boolean {
  return status === 'underway' || status === 'arrived';
}

export function isStopFinished({ status }: Pick<DriverStop, 'status'>): boolean {
  return isFinishedStatus(status);
}

export function findTaskStop(
  tasks: readonly DriverTask[],
  isMatch: (stop: DriverStop) => boolean,
): TaskStop | undefined {
  for (const task of tasks) {
    const stop = task.stops.find(isMatch);
    if (stop) return { task, stop };
  }
  return undefined;
}

/** Returns the driver's one stop that is underway or arrived, in whichever task. */
export function findActiveStop(tasks: readonly DriverTask[]): TaskStop | undefined {
  return findTaskStop(tasks, isStopActive);
}

/** Returns why the driver cannot take this action on `stop` now. `today` is the company's date, `YYYY-MM-DD`. */
export function findStopRefusal(
  type: DriverActionType,
  { task, stop }: TaskStop,
  tasks: readonly DriverTask[],
  today: string,
): ErrorCode | undefined {
  return findRefusal(type, {
    task_status: task.status,
    is_task_due: task.delivery_date <= today,
    has_active_stop: type === 'stop_underway' && findActiveStop(tasks) !== undefined,
    stop_status: stop.status,
    is_stop_reopenable: stop.is_reopenable,
    is_attempt_active: isStopActive(stop),
    has_receipt: Boolean(stop.attempt?.receipt),
    feedback_outcome: stop.attempt?.feedback?.outcome ?? null,
  });
}
