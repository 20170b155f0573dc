import { useTranslation } from 'react-i18next';

import type { SavedRequest } from '../../hooks/useIdempotentRequest';
import type { TaskReference } from '../../store/api';
import { useConfirm, useToast } from '../shared';
import { useOpenTask } from '../tasks/useOpenTask';

/** Returns a function that closes the form and says where its stops went. `summary` describes the saved input. */
export function useTransferReport(
  closeForm: () => void,
): (transfer: SavedRequest<unknown, TaskReference>, summary: string) => Promise<void> {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { showToast } = useToast();
  const confirm = useConfirm();
  const openTask = useOpenTask();

  return async ({ result: target, isEarlierInput }, summary) => {
    if (!isEarlierInput) {
      showToast(summary);
      return closeForm();
    }
    const shouldOpenTarget = await confirm({
      title: t('earlierSave.title'),
      message: t('earlierSave.transferMessage', { summary }),
      confirmLabel: t('earlierSave.openTask'),
      cancelLabel: t('common:actions.close'),
    });
    closeForm();
    if (shouldOpenTarget) openTask(target);
  };
}
