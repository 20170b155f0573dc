import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectIsSendingBlocked } from '../../store/outbox/selectors';
import { useConfirm } from '../shared';

/** Tells a former driver about their unsent items, after the change of role and at each launch. */
export function RoleChangePrompt(): null {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSendingBlocked = useAppSelector(selectIsSendingBlocked);

  const offerSyncScreen = useEffectEvent(async () => {
    const isConfirmed = await confirm({
      title: t('roleChanged.title'),
      message: t('roleChanged.message'),
      confirmLabel: t('roleChanged.show'),
      cancelLabel: t('common:actions.close'),
    });
    if (isConfirmed) navigation.navigate('Sync');
  });

  useEffect(() => {
    if (isSendingBlocked) void offerSyncScreen();
  }, [isSendingBlocked]);

  return null;
}
