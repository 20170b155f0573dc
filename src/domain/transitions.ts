/** The rules for a driver's actions. They mirror the server's `events/rules.py`; `rule_cases.json` tests both. */
import type { ErrorCode, FeedbackOutcome, StopStatus, TaskStatus } from '../store/api/generated';
import type { DriverActionType } from './driverAction';
import type { StopOutcome } from './stopOutcomes';

/** What the rules read. An action on the whole task leaves the stop's fields out. */
export interface RuleState {
  task_status: TaskStatus;
  is_task_driver?: boolean;
  is_task_due?: boolean;
  has_active_stop?: boolean;
  stop_status?: StopStatus;
  is_stop_withdrawn?: boolean;
  is_stop_reopenable?: boolean;
  is_attempt_active?: boolean;
  has_receipt?: boolean;
  feedback_outcome?: FeedbackOutcome | null;
}

const DEFAULT_STATE: Required<Omit<RuleState, 'task_status'>> = {
  is_task_driver: true,
  is_task_due: true,
  has_active_stop: false,
  stop_status: 'pending',
  is_stop_withdrawn: false,
  is_stop_reopenable: false,
  is_attempt_active: false,
  has_receipt: false,
  feedback_outcome: null,
};

/** Returns the status that Complete gives the stop, or undefined if the attempt cannot be completed. */
export function getCompletionStatus(
  hasReceipt: boolean,
  feedbackOutcome: FeedbackOutcome | null | undefined,
): StopOutcome | undefined {
  if (feedbackOutcome === 'failed') return 'failed';
  if (!hasReceipt || feedbackOutcome === 'retry') return undefined;
  return feedbackOutcome === 'partial' ? 'partial' : 'delivered';
}

function findStartRefusal(state: Required<RuleState>): ErrorCode | undefined {
  if (!state.is_task_due) return 'task_scheduled';
  if (state.stop_status !== 'pending') return 'stop_not_pending';
  return state.has_active_stop ? 'another_stop_active' : undefined;
}

function findAttemptRefusal(type: DriverActionType, state: Required<RuleState>): ErrorCode | undefined {
  if (!state.is_attempt_active) return 'attempt_not_active';
  const hasArrived = state.stop_status === 'arrived';
  if (type === 'arrived' && hasArrived) return 'already_arrived';
  if (type === 'stop_released' && state.has_receipt) return 'attempt_has_receipt';
  if (type === 'feedback_withdrawn' && !state.feedback_outcome) return 'feedback_required';
  if ((type === 'receipt' || type === 'completed') && !hasArrived) return 'arrival_required';
  if (type === 'completed' && !getCompletionStatus(state.has_receipt, state.feedback_outcome)) {
    return 'receipt_required';
  }
  return undefined;
}

export function findRefusal(type: DriverActionType, partialState: RuleState): ErrorCode | undefined {
  const state = { ...DEFAULT_STATE, ...partialState };
  if (!state.is_task_driver) return 'task_reassigned';
  if (state.task_status === 'cancelled') return 'task_cancelled';
  if (state.is_stop_withdrawn) return 'stop_withdrawn';
  if (state.task_status === 'completed') return 'task_completed';
  if (type === 'accepted' || type === 'declined') {
    return state.task_status === 'assigned' ? undefined : 'invalid_task_status';
  }
  if (state.task_status !== 'accepted' && state.task_status !== 'in_progress') return 'task_not_accepted';
  switch (type) {
    case 'loaded':
      return undefined;
    case 'stop_underway':
      return findStartRefusal(state);
    case 'route_ended':
      return state.task_status === 'in_progress' ? undefined : 'task_not_in_progress';
    case 'stop_reopened':
      return state.stop_status === 'failed' && state.is_stop_reopenable ? undefined : 'stop_not_reopenable';
    default:
      return findAttemptRefusal(type, state);
  }
}
