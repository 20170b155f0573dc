import { findTaskStop } from '../domain/driverTasks';
import { useAppSelector } from '../store/hooks';
import { selectDriverTasks, selectNextItem } from '../store/outbox/selectors';
import { selectIsOnline } from '../store/slices/networkSlice';

/** `unchecked`: the server cannot be asked for now. The stop can be completed all the same. */
export type ReceiptCodeResult = 'checking' | 'verified' | 'mismatch' | 'unchecked';

/** The server's answer to the code of the stop's latest receipt, or undefined if that receipt has no code. */
export function useReceiptCodeResult(stopId: string): ReceiptCodeResult | undefined {
  return useAppSelector((state) => {
    const receipt = findTaskStop(selectDriverTasks(state) ?? [], ({ id }) => id === stopId)?.stop.attempt?.receipt;
    if (receipt?.mode !== 'code') return undefined;
    if (receipt.code_verified !== null) return receipt.code_verified ? 'verified' : 'mismatch';
    return selectIsOnline(state) && selectNextItem(state)?.failureCount === 0 ? 'checking' : 'unchecked';
  });
}
