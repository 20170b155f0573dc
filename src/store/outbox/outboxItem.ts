import type { DriverAction } from '../../domain/driverAction';
import type { ApiError, DriverTask } from '../api';

export type OutboxItem = {
  /** The member whose token may send it. */
  ownerId: string;
  sequence: number;
  action: DriverAction;
  /** What the Sync screen calls the item, even after its task has left the phone. */
  subject: { taskRef: string; stopNumber?: number; address?: string };
  /** The local images that are uploaded before the action is sent. */
  fileNames: string[];
  status: 'pending' | 'acknowledged' | 'failed';
  failureCount: number;
  /** In milliseconds since the epoch. Null means that the item is due. */
  nextRetryAt: number | null;
  lastError: ApiError | null;
};

export type Snapshot = {
  tasks: DriverTask[];
  /** The outbox items whose effect `tasks` already has. */
  includedActionIds: string[];
};

/** A refusal (409) repeats for the same client id, and a sync conflict is already with the office. */
export function canResend({ status, lastError }: OutboxItem): boolean {
  return status === 'failed' && lastError?.status !== 409 && !lastError?.is_conflict;
}
