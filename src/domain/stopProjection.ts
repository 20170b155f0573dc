/** The change that each allowed action makes to a stop. It mirrors the server's `events/transitions.py`. */
import type { DriverAttempt, DriverStop, EventFlag } from '../store/api/generated';
import { getDistanceMeters, isFarFromStop } from './distance';
import type { ActionHeader, ScanDetails, StopAction } from './driverAction';
import { getCompletionStatus } from './transitions';

export function resetStop(stop: DriverStop): DriverStop {
  return {
    ...stop,
    status: 'pending',
    attempt: null,
    issue_category: null,
    is_reopenable: false,
    arrived_at: null,
    completed_at: null,
  };
}

function updateAttempt(stop: DriverStop, changes: Partial<DriverAttempt>): DriverStop {
  return { ...stop, attempt: stop.attempt && { ...stop.attempt, ...changes } };
}

function startAttempt(stop: DriverStop, { id, at }: ActionHeader): DriverStop {
  const attempt: DriverAttempt = {
    id,
    started_at: at,
    arrived_at: null,
    arrival_distance_m: null,
    arrival_flags: [],
    ended_at: null,
    outcome: null,
    scans: [],
    receipt: null,
    feedback: null,
  };
  return { ...stop, status: 'underway', attempt, attempt_count: stop.attempt_count + 1 };
}

function getArrivalFlags(distanceMeters: number | null): EventFlag[] {
  if (distanceMeters === null) return ['no_location'];
  return isFarFromStop(distanceMeters) ? ['far_from_stop'] : [];
}

function recordArrival(stop: DriverStop, { at, position }: ActionHeader): DriverStop {
  const distanceMeters = position && getDistanceMeters(position, stop);
  return updateAttempt(
    { ...stop, status: 'arrived', arrived_at: at },
    { arrived_at: at, arrival_distance_m: distanceMeters, arrival_flags: getArrivalFlags(distanceMeters) },
  );
}

function recordLoad(stop: DriverStop, { matched_code: code }: ScanDetails): DriverStop {
  const isNewCode = code !== null && stop.expected_codes.includes(code) && !stop.loaded_codes.includes(code);
  return isNewCode ? { ...stop, loaded_codes: [...stop.loaded_codes, code] } : stop;
}

function completeAttempt(stop: DriverStop, at: string): DriverStop {
  const feedback = stop.attempt?.feedback;
  const status = getCompletionStatus(Boolean(stop.attempt?.receipt), feedback?.outcome);
  if (!status) return stop;
  return updateAttempt(
    {
      ...stop,
      status,
      completed_at: at,
      issue_category: feedback?.category ?? null,
      is_reopenable: status === 'failed',
    },
    { outcome: status, ended_at: at },
  );
}

export function applyStopAction(stop: DriverStop, action: StopAction): DriverStop {
  const { id, at } = action;
  switch (action.type) {
    case 'loaded':
      return recordLoad(stop, action.scan);
    case 'stop_underway':
      return startAttempt(stop, action);
    case 'stop_released':
      return { ...resetStop(stop), attempt_count: stop.attempt_count - 1 };
    case 'arrived':
      return recordArrival(stop, action);
    case 'scanned': {
      const scan = { ...action.scan, id, matched: action.scan.matched_code !== null, scanned_at: at };
      return updateAttempt(stop, { scans: [...(stop.attempt?.scans ?? []), scan] });
    }
    case 'receipt': {
      const { mode, receiver_name, image_key, remark } = action.receipt;
      const code_verified = action.code_verified ?? null;
      return updateAttempt(stop, {
        receipt: { mode, receiver_name, image_key, remark, code_verified, captured_at: at },
      });
    }
    case 'feedback':
      return action.feedback.outcome === 'retry'
        ? resetStop(stop)
        : updateAttempt(stop, { feedback: { ...action.feedback, created_at: at } });
    case 'feedback_withdrawn':
      return updateAttempt(stop, { feedback: null });
    case 'completed':
      return completeAttempt(stop, at);
    case 'stop_reopened':
      return resetStop(stop);
  }
}
