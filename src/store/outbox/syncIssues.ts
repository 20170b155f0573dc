import { createSelector } from '@reduxjs/toolkit';

import { getAttemptId } from '../../domain/driverAction';
import type { ApiError } from '../api';
import type { OutboxItem } from './outboxItem';
import { selectItems } from './selectors';

/** The failed items of one attempt, or one failed item that belongs to no attempt. */
export type SyncIssue = {
  id: string;
  items: [OutboxItem, ...OutboxItem[]];
  /** The first error: the later ones of an attempt usually follow from it. */
  error: ApiError | null;
  /** The server stored the attempt's proof for a dispatcher to decide on. */
  isSentToOffice: boolean;
};

function groupFailedItems(items: readonly OutboxItem[]): SyncIssue[] {
  const issues = new Map<string, SyncIssue>();
  for (const item of items.filter(({ status }) => status === 'failed')) {
    const id = getAttemptId(item.action) ?? item.action.id;
    const earlier = issues.get(id);
    issues.set(id, {
      id,
      items: earlier ? [...earlier.items, item] : [item],
      error: earlier?.error ?? item.lastError,
      isSentToOffice: Boolean(earlier?.isSentToOffice || item.lastError?.is_conflict),
    });
  }
  return [...issues.values()];
}

export const selectSyncIssues = createSelector(selectItems, groupFailedItems);
