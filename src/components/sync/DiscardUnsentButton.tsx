import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { removeItems } from '../../store/outbox/itemChanges';
import { selectUnsentItems } from '../../store/outbox/selectors';
import { Button, useConfirm, useToast } from '../shared';

/** A former driver's way to empty the outbox, which a data deletion and a switch of company wait for. */
export function DiscardUnsentButton(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { showError } = useToast();
  const unsentItems = useAppSelector(selectUnsentItems);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('roleChanged.discardTitle'),
      message: t('roleChanged.discardMessage'),
      confirmLabel: t('issue.discard'),
      destructive: true,
    });
    // The empty Sync screen would say that the office has all the work.
    if (isConfirmed) await dispatch(removeItems(unsentItems)).then(() => navigation.goBack(), showError);
  }

  return (
    <Button label={t('roleChanged.discard')} icon="delete-outline" variant="dangerOutlined" onPress={confirmDiscard} />
  );
}
