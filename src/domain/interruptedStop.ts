/** An interrupted stop is one whose attempt the office ended, as the driver last saw it. It still takes proof. */
import type { DriverTask } from '../store/api/generated';
import type { DriverAction } from './driverAction';
import { findActiveStop, type TaskStop } from './driverTasks';
import { applyStopAction } from './stopProjection';

/** Returns the active stop of `earlierTasks` if its attempt is no longer running in `tasks`. */
export function findInterruptedStop(
  earlierTasks: readonly DriverTask[] = [],
  tasks: readonly DriverTask[] = [],
): TaskStop | undefined {
  const earlier = findActiveStop(earlierTasks);
  return earlier?.stop.attempt?.id === findActiveStop(tasks)?.stop.attempt?.id ? undefined : earlier;
}

/** Applies an action of the interrupted attempt. Returns undefined once the driver starts another attempt. */
export function projectInterruptedStop({ task, stop }: TaskStop, action: DriverAction): TaskStop | undefined {
  if (action.type === 'stop_underway') return undefined;
  const isOwnAction = 'attempt_id' in action && action.attempt_id === stop.attempt?.id;
  return { task, stop: isOwnAction ? applyStopAction(stop, action) : stop };
}
