import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        confirmLabel: t('form.discard'),
        cancelLabel: t('form.keepEditing'),
        destructive: true,
      }),
    [confirm, t],
  );
}

/** Asks before the screen is left while `isDirty`. After a save, call `allowLeave` and then navigate. */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
  return { allowLeave };
}
