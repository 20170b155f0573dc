import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '..';
import { findActiveStop, type TaskStop } from '../../domain/driverTasks';
import type { DriverTask } from '../api';
import { selectMember } from '../slices/sessionSlice';
import { canResend, type OutboxItem } from './outboxItem';

export function selectDriverId(state: RootState): string | null {
  const member = selectMember(state);
  return member?.role === 'driver' ? member.id : null;
}

/** The driver's tasks with the outbox applied, or the task cache while the outbox loads. Other roles have none. */
export function selectDriverTasks(state: RootState): DriverTask[] | undefined {
  return state.outbox.ownerId === selectDriverId(state) ? state.outbox.tasks : undefined;
}

/** Like `selectDriverTasks`, but never the task cache. */
export function selectLoadedTasks(state: RootState): DriverTask[] | undefined {
  return state.outbox.loadStatus === 'loaded' ? selectDriverTasks(state) : undefined;
}

/** The stop whose attempt the office ended, for as long as the driver has no active stop. */
export function selectInterruptedStop(state: RootState): TaskStop | undefined {
  return findActiveStop(selectDriverTasks(state) ?? []) ? undefined : state.outbox.interruptedStop;
}

export function selectItems(state: RootState): OutboxItem[] {
  return state.outbox.items;
}

export const selectPendingItems = createSelector(selectItems, (items) =>
  items.filter(({ status }) => status === 'pending'),
);

export function selectNextItem(state: RootState): OutboxItem | undefined {
  return selectPendingItems(state)[0];
}

/** The readable items that exist only on this phone. */
export const selectUnsentItems = createSelector(selectItems, (items) =>
  items.filter((item) => item.status === 'pending' || canResend(item)),
);

export function selectUnsentCount(state: RootState): number {
  return selectUnsentItems(state).length + state.outbox.unreadableCount;
}

/** True when a member recorded unsent items as a driver, and has another role now. Only a driver can send them. */
export function selectIsSendingBlocked(state: RootState): boolean {
  return selectDriverId(state) === null && selectUnsentItems(state).length > 0;
}
