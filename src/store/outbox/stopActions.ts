/** The driver's actions that change the status of a task or a stop. */
import type { AppThunk } from '..';
import { type Coordinates, getDistanceMeters, isFarFromStop } from '../../domain/distance';
import { locateDevice } from '../tracking/locateDevice';
import { buildAttemptDraft, buildTaskDraft, requireAllowedStop, requireStop } from './actionDrafts';
import { enqueueAction } from './enqueue';
import { OutboxError } from './outboxError';

type SaveThunk = ReturnType<typeof enqueueAction>;

export type ArrivalFix = { position: Coordinates | null; distanceMeters: number | null; isFar: boolean };

export function acceptTask(taskId: string): SaveThunk {
  return enqueueAction((state) => buildTaskDraft(state, taskId, { type: 'accepted' }));
}

export function declineTask(taskId: string, reason: string): SaveThunk {
  return enqueueAction((state) => {
    if (!reason.trim()) throw new OutboxError('invalid_request', 'reason must not be blank.');
    return buildTaskDraft(state, taskId, { type: 'declined', reason: reason.trim() });
  });
}

export function endRoute(taskId: string): SaveThunk {
  return enqueueAction((state) => buildTaskDraft(state, taskId, { type: 'route_ended' }));
}

export function goToStop(stopId: string): SaveThunk {
  return enqueueAction((state) => ({
    ...requireAllowedStop(state, stopId, 'stop_underway'),
    details: { type: 'stop_underway', stop_id: stopId },
  }));
}

export function releaseStop(stopId: string): SaveThunk {
  return enqueueAction((state) => buildAttemptDraft(state, stopId, { type: 'stop_released' }));
}

/** Saves nothing, so that the driver can confirm a far arrival before `arriveAtStop`. */
export function locateArrival(stopId: string): AppThunk<Promise<ArrivalFix>> {
  return async (dispatch, getState) => {
    const { stop } = requireStop(getState(), stopId);
    const position = await dispatch(locateDevice());
    const distanceMeters = position && getDistanceMeters(position, stop);
    return { position, distanceMeters, isFar: distanceMeters !== null && isFarFromStop(distanceMeters) };
  };
}

/** A null `position` records the arrival with the "no location" flag. */
export function arriveAtStop(stopId: string, position: Coordinates | null): SaveThunk {
  return enqueueAction((state) => ({ ...buildAttemptDraft(state, stopId, { type: 'arrived' }), position }));
}

export function completeStop(stopId: string): SaveThunk {
  return enqueueAction((state) => buildAttemptDraft(state, stopId, { type: 'completed' }));
}

export function reopenStop(stopId: string): SaveThunk {
  return enqueueAction((state) => buildAttemptDraft(state, stopId, { type: 'stop_reopened' }));
}
