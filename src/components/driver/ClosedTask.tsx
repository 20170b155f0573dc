import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../shared';

/** A task that has left the phone may have been cancelled or reassigned, so `isCancelled` is set only when known. */
export function ClosedTask({ isCancelled = false }: { isCancelled?: boolean }): ReactElement {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="truck-remove-outline"
      tone="neutral"
      title={t(isCancelled ? 'closed.cancelledTitle' : 'closed.taskTitle')}
      message={t(isCancelled ? 'closed.cancelledMessage' : 'closed.taskMessage')}
    >
      <Button label={t('closed.backToTasks')} onPress={() => navigation.dispatch(StackActions.popToTop())} />
    </EmptyState>
  );
}
