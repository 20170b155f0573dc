import type { FeedbackInput, ReceiptInput } from '../store/api/generated';
import type { Coordinates } from './distance';

export type ScanDetails = { code: string; matched_code: string | null };

/** Until an image is uploaded, its entry in `image_key` or `photo_keys` is the name of its local file. */
export type AttemptDetails =
  | { type: 'arrived' | 'stop_released' | 'feedback_withdrawn' | 'completed' | 'stop_reopened' }
  | { type: 'scanned'; scan: ScanDetails }
  | { type: 'receipt'; receipt: Required<ReceiptInput>; code_verified?: boolean }
  | { type: 'feedback'; feedback: Required<FeedbackInput> };

export type TaskDetails = { type: 'accepted' | 'route_ended' } | { type: 'declined'; reason: string };

export type StopDetails =
  | { type: 'stop_underway'; stop_id: string }
  | { type: 'loaded'; stop_id: string; scan: ScanDetails }
  | (AttemptDetails & { stop_id: string; attempt_id: string });

export type ActionHeader = {
  /** The client id. That of a `stop_underway` action also identifies the attempt that it starts. */
  id: string;
  task_id: string;
  /** The device time, in ISO 8601. */
  at: string;
  position: Coordinates | null;
};

export type TaskAction = ActionHeader & TaskDetails;
export type StopAction = ActionHeader & StopDetails;
export type DriverAction = TaskAction | StopAction;
export type DriverActionType = DriverAction['type'];

export function getAttemptId(action: DriverAction): string | undefined {
  if (action.type === 'stop_underway') return action.id;
  return 'attempt_id' in action ? action.attempt_id : undefined;
}
