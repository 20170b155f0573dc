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
  function bindThunk<Args extends unknown[], Result>(createThunk: (...args: Args) => AppThunk<Result>) {
    return (...args: Args): Result => dispatch(createThunk(...args));
  }

  return {
    acceptTask: bindThunk(acceptTask),
    declineTask: bindThunk(declineTask),
    endRoute: bindThunk(endRoute),
    loadPackage: bindThunk(loadPackage),
    goToStop: bindThunk(goToStop),
    releaseStop: bindThunk(releaseStop),
    locateArrival: bindThunk(locateArrival),
    arriveAtStop: bindThunk(arriveAtStop),
    scanPackage: bindThunk(scanPackage),
    saveReceipt: bindThunk(saveReceipt),
    fileFeedback: bindThunk(fileFeedback),
    withdrawFeedback: bindThunk(withdrawFeedback),
    completeStop: bindThunk(completeStop),
    reopenStop: bindThunk(reopenStop),
  };
}

export type DriverActions = ReturnType<typeof bindDriverActions>;

/** Each action resolves once it is stored on the phone, and rejects with an `ApiError` if a rule or the storage fails. */
export function useDriverActions(): DriverActions {
  const dispatch = useAppDispatch();
  return useMemo(() => bindDriverActions(dispatch), [dispatch]);
}
