import { useTranslation } from 'react-i18next';

import { useDriverTasks } from '../../hooks/useDriverTasks';

/** Says why a stop is no longer active, as far as the driver's tasks show it. */
export function useStopChangeText(taskId: string, stopId: string): string {
  const { t } = useTranslation('driver');
  const task = useDriverTasks().tasks?.find(({ id }) => id === taskId);
  const stop = task?.stops.find(({ id }) => id === stopId);

  if (!task) return t('closed.taskTitle');
  if (!stop) return t('closed.removedTitle');
  return t(stop.is_recorded_by_office ? 'closed.recordedTitle' : 'closed.stopTitle');
}
