import { useTranslation } from 'react-i18next';

import { useCancelTaskMutation, type TaskReference } from '../../store/api';
import { useConfirm, useToast } from '../shared';

interface TaskCancellation {
  /** Asks first, and reports the result in a toast. */
  requestCancellation: () => Promise<void>;
  isCancelling: boolean;
}

export function useTaskCancellation(task: TaskReference): TaskCancellation {
  const { t } = useTranslation('dispatcher');
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const [cancelTask, { isLoading }] = useCancelTaskMutation();

  async function requestCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title', { ref: task.ref }),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await cancelTask({ taskId: task.id });
    if (error) showError(error);
    else showToast(t('cancel.done', { ref: task.ref }));
  }

  return { requestCancellation, isCancelling: isLoading };
}
