import { useTranslation } from 'react-i18next';

import { useHasTaskInProgress } from '../../../hooks/useDriverTasks';
import { useDevice } from '../../../services/device';
import { useConfirm } from '../../shared';

/**
 * Returns a function that explains and requests the location permission, if the system has never asked for it.
 * It does so only before a task's first stop, so a driver who declines is not asked at each one.
 */
export function useLocationRequest(): () => Promise<void> {
  const { t } = useTranslation('sync');
  const { location } = useDevice();
  const confirm = useConfirm();
  const hasTaskInProgress = useHasTaskInProgress();

  return async () => {
    if (hasTaskInProgress || (await location.getPermission()) !== 'undetermined') return;
    const isConfirmed = await confirm({
      title: t('location.requestTitle'),
      message: t('location.undetermined'),
      confirmLabel: t('location.allow'),
      cancelLabel: t('location.notNow'),
    });
    if (isConfirmed) await location.requestPermission();
  };
}
