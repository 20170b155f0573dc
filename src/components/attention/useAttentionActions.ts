import { useNavigation } from '@react-navigation/native';

import { useDismissAttentionItemMutation, type AttentionItem, type TaskReference } from '../../store/api';
import { useToast } from '../shared';
import { useConflictDismissal } from '../stopDetail/useConflictDismissal';
import { useMovePin } from '../stopDetail/useMovePin';
import type { AttentionFix } from './attentionFix';

interface AttentionActions {
  openItem: () => void;
  fixHandlers: Record<AttentionFix, () => void>;
  isFixing: boolean;
  dismissItem: () => Promise<void>;
  isDismissing: boolean;
}

export function useAttentionActions(item: AttentionItem, onReassign: (task: TaskReference) => void): AttentionActions {
  const navigation = useNavigation();
  const { showError } = useToast();
  const [dismissAttentionItem, dismissal] = useDismissAttentionItemMutation();
  const conflictDismissal = useConflictDismissal();
  const { movePinToArrival, isMovingPin } = useMovePin();
  const { task, stop, attempt } = item;

  function openItem(): void {
    navigation.navigate('TaskMonitor', { taskId: task.id, stopId: stop?.id });
  }

  async function dismissItem(): Promise<void> {
    if (item.kind === 'sync_conflict' && attempt) return conflictDismissal.requestDismissal(attempt.id);
    const { error } = await dismissAttentionItem({ dismissal: { key: item.key } });
    if (error) showError(error);
  }

  return {
    openItem,
    fixHandlers: {
      reassign: () => onReassign(task),
      changeDate: () => navigation.navigate('TaskEditor', { taskId: task.id }),
      moveStops: () => navigation.navigate('MoveStops', { taskId: task.id }),
      moveStop: () => navigation.navigate('MoveStops', { taskId: task.id, stopId: stop?.id }),
      reschedule: () => stop && navigation.navigate('RescheduleStop', { stopId: stop.id }),
      movePin: () => stop && attempt && movePinToArrival(stop.id, attempt),
      reviewProof: openItem,
    },
    isFixing: isMovingPin,
    dismissItem,
    isDismissing: dismissal.isLoading || conflictDismissal.isDismissing,
  };
}
