import type { DriverStop, DriverTask } from '../store/api/generated';
import type { DriverAction, StopAction, TaskAction } from './driverAction';
import { findStopRefusal, isStopActive, isStopFinished } from './driverTasks';
import { applyStopAction, resetStop } from './stopProjection';
import { findRefusal } from './transitions';

function closeStop(stop: DriverStop, at: string): DriverStop {
  if (isStopFinished(stop)) return stop;
  return { ...resetStop(stop), status: 'failed', close_reason: 'not_attempted', completed_at: at };
}

function projectTaskAction(task: DriverTask, action: TaskAction): DriverTask {
  if (findRefusal(action.type, { task_status: task.status })) return task;
  switch (action.type) {
    case 'accepted':
      return { ...task, status: 'accepted', accepted_at: action.at };
    case 'declined':
      return { ...task, status: 'declined', decline_reason: action.reason };
    case 'route_ended': {
      const stops = task.stops.map((stop) => closeStop(stop, action.at));
      return { ...task, stops, status: 'completed', completed_at: action.at };
    }
  }
}

function replaceStop(task: DriverTask, newStop: DriverStop): DriverTask {
  return { ...task, stops: task.stops.map((stop) => (stop.id === newStop.id ? newStop : stop)) };
}

function projectStopAction(task: DriverTask, action: StopAction, tasks: readonly DriverTask[]): DriverTask {
  const stop = task.stops.find(({ id }) => id === action.stop_id);
  if (!stop || ('attempt_id' in action && action.attempt_id !== stop.attempt?.id)) return task;
  // The delivery date was checked when the driver acted, so the task counts as due.
  if (findStopRefusal(action.type, { task, stop }, tasks, task.delivery_date)) {
    // As on the server, a refused Complete ends its attempt, so that it cannot block later stops.
    return action.type === 'completed' && isStopActive(stop) ? replaceStop(task, resetStop(stop)) : task;
  }
  const updated = replaceStop(task, applyStopAction(stop, action));
  if (action.type === 'stop_underway' && task.status === 'accepted') {
    return { ...updated, status: 'in_progress', started_at: action.at };
  }
  if (action.type === 'completed' && updated.stops.every(isStopFinished)) {
    return { ...updated, status: 'completed', completed_at: action.at };
  }
  return updated;
}

/** Returns `tasks` as the server will have them after `action`, which changes nothing if the rules refuse it. */
export function projectAction(tasks: readonly DriverTask[], action: DriverAction): DriverTask[] {
  return tasks.map((task) => {
    if (task.id !== action.task_id) return task;
    return 'stop_id' in action ? projectStopAction(task, action, tasks) : projectTaskAction(task, action);
  });
}
