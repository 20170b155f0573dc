import { createSelector } from '@reduxjs/toolkit';

import { getAttemptId } from '../../domain/driverAction';
import type { ApiError } from '../api';
import { canResend, type OutboxItem } from './outboxItem';
import { selectItems } from './selectors';

/** The failed items of one attempt, or one failed item that belongs to no attempt. */
export type SyncIssue = {
  id: string;
  items: [OutboxItem, ...OutboxItem[]];
  /** The error that Retry could clear, or else the first one, from which the later ones usually follow. */
  error: ApiError | null;
  /** The server has all of the attempt's proof, for a dispatcher to decide on. */
  isSentToOffice: boolean;
};

function buildIssue(id: string, items: SyncIssue['items']): SyncIssue {
  const unsentItem = items.find(canResend);
  const isSentToOffice = !unsentItem && items.some(({ lastError }) => lastError?.is_conflict);
  return { id, items, error: (unsentItem ?? items[0]).lastError, isSentToOffice };
}

function groupFailedItems(items: readonly OutboxItem[]): SyncIssue[] {
  const groups = new Map<string, SyncIssue['items']>();
  for (const item of items.filter(({ status }) => status === 'failed')) {
    const id = getAttemptId(item.action) ?? item.action.id;
    const earlierItems = groups.get(id);
    groups.set(id, earlierItems ? [...earlierItems, item] : [item]);
  }
  return [...groups].map(([id, groupItems]) => buildIssue(id, groupItems));
}

export const selectSyncIssues = createSelector(selectItems, groupFailedItems);
