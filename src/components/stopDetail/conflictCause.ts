import type { Attempt } from '../../store/api';

const WORDED_CAUSES = [
  'task_cancelled',
  'task_reassigned',
  'task_completed',
  'stop_withdrawn',
  'stop_not_pending',
] as const;

/** Returns the translation key that explains a refusal to the office. The `errors` namespace addresses the driver. */
export function getConflictCauseKey(
  refusalCode: Attempt['refusal_code'],
): `conflict.cause.${(typeof WORDED_CAUSES)[number] | 'other'}` {
  return `conflict.cause.${WORDED_CAUSES.find((cause) => cause === refusalCode) ?? 'other'}`;
}
