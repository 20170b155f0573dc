import { useTranslation } from 'react-i18next';

import { useDismissConflictMutation } from '../../store/api';
import { useConfirm, useToast } from '../shared';

interface ConflictDismissal {
  /** Asks first, and reports the result in a toast. */
  requestDismissal: (attemptId: string) => Promise<void>;
  isDismissing: boolean;
}

export function useConflictDismissal(): ConflictDismissal {
  const { t } = useTranslation('dispatcher');
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const [dismissConflict, { isLoading }] = useDismissConflictMutation();

  async function requestDismissal(attemptId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('conflict.dismissTitle'),
      message: t('conflict.dismissMessage'),
      confirmLabel: t('conflict.dismissConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await dismissConflict({ conflictDecision: { attempt_id: attemptId } });
    if (error) showError(error);
    else showToast(t('conflict.dismissed'));
  }

  return { requestDismissal, isDismissing: isLoading };
}
