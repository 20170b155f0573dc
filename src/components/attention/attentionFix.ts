import { canReassignTask } from '../../domain/officeRules';
import type { AttentionItem } from '../../store/api';

/** Each value is also the key of its label under `actions`. */
export type AttentionFix =
  'reassign' | 'changeDate' | 'moveStops' | 'moveStop' | 'reschedule' | 'movePin' | 'reviewProof';

export function getAttentionFix({ kind, task, attempt }: AttentionItem): AttentionFix {
  switch (kind) {
    case 'declined':
    case 'not_accepted':
    case 'no_active_driver':
    case 'silent_driver':
      return canReassignTask(task) ? 'reassign' : 'moveStops';
    case 'overdue_task':
      return canReassignTask(task) ? 'changeDate' : 'moveStops';
    case 'late_stop':
      return 'moveStop';
    case 'failed_stop':
    case 'partial_stop':
      return 'reschedule';
    case 'flagged_arrival':
      return attempt?.arrival_flags.includes('far_from_stop') ? 'movePin' : 'reviewProof';
    case 'sync_conflict':
    case 'code_mismatch':
      return 'reviewProof';
  }
}
