import { useMemo } from 'react';

import type { AppDispatch, AppThunk } from '../store';
import { useAppDispatch } from '../store/hooks';
import { fileFeedback, saveReceipt, withdrawFeedback } from '../store/outbox/proofActions';
import { loadPackage, scanPackage } from '../store/outbox/scanActions';
import {
  acceptTask,
  arriveAtStop,
  completeStop,
  declineTask,
  endRoute,
  goToStop,
  locateArrival,
  releaseStop,
  reopenStop,
} from '../store/outbox/stopActions';

export function bindDriverActions(dispatch: AppDispatch) {
  function bind<Args extends unknown[], Result>(createThunk: (...args: Args) => AppThunk<Result>) {
    return (...args: Args): Result => dispatch(createThunk(...args));
  }

  return {
    acceptTask: bind(acceptTask),
    declineTask: bind(declineTask),
    endRoute: bind(endRoute),
    loadPackage: bind(loadPackage),
    goToStop: bind(goToStop),
    releaseStop: bind(releaseStop),
    locateArrival: bind(locateArrival),
    arriveAtStop: bind(arriveAtStop),
    scanPackage: bind(scanPackage),
    saveReceipt: bind(saveReceipt),
    fileFeedback: bind(fileFeedback),
    withdrawFeedback: bind(withdrawFeedback),
    completeStop: bind(completeStop),
    reopenStop: bind(reopenStop),
  };
}

export type DriverActions = ReturnType<typeof bindDriverActions>;

/** Each action resolves once it is stored on the phone, and rejects with an `ApiError` if a rule or the storage fails. */
export function useDriverActions(): DriverActions {
  const dispatch = useAppDispatch();
  return useMemo(() => bindDriverActions(dispatch), [dispatch]);
}
