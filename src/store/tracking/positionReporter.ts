import type { AppStore, AppThunk } from '..';
import type { Coordinates } from '../../domain/distance';
import { isStopActive, isStopFinished } from '../../domain/driverTasks';
import { computeEta, ETA_REFRESH_INTERVAL_MS } from '../../domain/eta';
import type { DriverTask, PositionInput } from '../api';
import { selectCompany } from '../slices/sessionSlice';
import { selectRecentPosition } from './positionSlice';
import { selectTrackedTask } from './trackedTask';

const REPORT_INTERVAL_MS = 60_000;

/** Fixes arrive at intervals that divide a minute, so one that is slightly early must not wait for the next. */
const INTERVAL_TOLERANCE_MS = 2000;

export type PositionReporter = {
  /** Sends the latest fix if a minute has passed since the last report. */
  reportIfDue(): Promise<void>;
  /** Sends the latest fix at once if the server has not been told about the current attempt. */
  reportAttemptChange(): Promise<void>;
};

/** Changes whenever a stop of `task` goes underway, or stops being the active one. */
export function getAttemptKey(task: DriverTask): string {
  return task.stops.find(isStopActive)?.attempt?.id ?? task.id;
}

function hasElapsed(sinceMs: number, intervalMs: number): boolean {
  // The absolute value keeps reports going after the device's clock is set back.
  return Math.abs(Date.now() - sinceMs) >= intervalMs - INTERVAL_TOLERANCE_MS;
}

/** Resolves to whether the server took the position. A failed one is not queued, since the next replaces it. */
function sendPosition(task: DriverTask, position: Coordinates, includesEtas: boolean): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { httpClient }) => {
    const company = selectCompany(getState());
    if (!company) return false;
    const nowMs = Date.now();
    const etaStops = includesEtas ? task.stops.filter((stop) => !isStopFinished(stop)) : [];
    const body: PositionInput = {
      ...position,
      task_id: task.id,
      stop_id: task.stops.find(isStopActive)?.id ?? null,
      at: new Date(getState().position.receivedAt).toISOString(),
      etas: etaStops.map((stop) => ({
        stop_id: stop.id,
        eta: computeEta(position, stop, company.average_speed_kmh, nowMs),
      })),
    };
    return httpClient.put('/positions', body).then(
      () => true,
      () => false,
    );
  };
}

export function createPositionReporter(store: AppStore): PositionReporter {
  let reportedAtMs = 0;
  let etasSentAtMs = 0;
  let sentAttemptKey: string | undefined;

  async function reportPosition(isDue: (task: DriverTask) => boolean): Promise<void> {
    const task = selectTrackedTask(store.getState(), Date.now());
    const position = selectRecentPosition(store.getState(), Date.now());
    if (!task || !position || !isDue(task)) return;
    const attemptKey = getAttemptKey(task);
    const includesEtas = attemptKey !== sentAttemptKey || hasElapsed(etasSentAtMs, ETA_REFRESH_INTERVAL_MS);
    const startedAtMs = Date.now();
    reportedAtMs = startedAtMs;
    if ((await store.dispatch(sendPosition(task, position, includesEtas))) && includesEtas) {
      sentAttemptKey = attemptKey;
      etasSentAtMs = startedAtMs;
    }
  }

  return {
    reportIfDue: () => reportPosition(() => hasElapsed(reportedAtMs, REPORT_INTERVAL_MS)),
    reportAttemptChange: () => reportPosition((task) => getAttemptKey(task) !== sentAttemptKey),
  };
}
