import type { AppThunk } from '..';
import { findMatchingCode, findStopByCode } from '../../domain/packageCodes';
import type { DriverStop } from '../api';
import { buildAttemptDraft, requireAllowedStop, requireStop, requireTask } from './actionDrafts';
import { enqueueAction } from './enqueue';

export type ScanResult = {
  /** The stop's code that matched. */
  expectedCode?: string;
  /** The other stop of the task that expects the code. */
  otherStop?: DriverStop;
  /** The package was scanned before in this attempt, so nothing was saved. */
  isDuplicate: boolean;
};

export type LoadResult = { stop?: DriverStop; expectedCode?: string; isDuplicate: boolean };

/** Some scanners pad a code with NUL, which the server cannot store. */
function toStorableCode(code: string): string {
  return code.replaceAll('\0', '').trim();
}

/** Records a scan at the active stop, whether or not the stop expects the code. */
export function scanPackage(stopId: string, scannedCode: string): AppThunk<Promise<ScanResult>> {
  return async (dispatch, getState) => {
    const code = toStorableCode(scannedCode);
    const { task, stop } = requireStop(getState(), stopId);
    const expectedCode = findMatchingCode(code, stop.expected_codes);
    const otherStop = expectedCode === undefined ? findStopByCode(code, task.stops)?.stop : undefined;
    const scan = { code, matched_code: expectedCode ?? null };
    const actionId = await dispatch(
      enqueueAction((state) => {
        const draft = buildAttemptDraft(state, stopId, { type: 'scanned', scan });
        const isDuplicate = draft.stop.attempt?.scans.some((earlier) =>
          expectedCode === undefined ? earlier.code === code : earlier.matched_code === expectedCode,
        );
        return isDuplicate ? undefined : draft;
      }),
    );
    return { expectedCode, otherStop, isDuplicate: actionId === undefined };
  };
}

/** Records a scan of the load check. A code that no stop of the task expects is not saved. */
export function loadPackage(taskId: string, scannedCode: string): AppThunk<Promise<LoadResult>> {
  return async (dispatch, getState) => {
    const code = toStorableCode(scannedCode);
    const { stops } = requireTask(getState(), taskId);
    // Several stops can expect the same product code, and each needs its own package.
    const unloadedStops = stops.map((stop) => ({
      stop,
      expected_codes: stop.expected_codes.filter((expectedCode) => !stop.loaded_codes.includes(expectedCode)),
    }));
    const unloadedMatch = findStopByCode(code, unloadedStops);
    if (!unloadedMatch) {
      const loadedMatch = findStopByCode(code, stops);
      return { ...loadedMatch, isDuplicate: loadedMatch !== undefined };
    }
    const { expectedCode } = unloadedMatch;
    const { stop } = unloadedMatch.stop;
    await dispatch(
      enqueueAction((state) => ({
        ...requireAllowedStop(state, stop.id, 'loaded'),
        details: { type: 'loaded', stop_id: stop.id, scan: { code, matched_code: expectedCode } },
      })),
    );
    return { stop, expectedCode, isDuplicate: false };
  };
}
