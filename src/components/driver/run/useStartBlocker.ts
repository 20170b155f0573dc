import { useTranslation } from 'react-i18next';

import { findActiveStop } from '../../../domain/driverTasks';
import { useDriverTasks } from '../../../hooks/useDriverTasks';
import { useToday } from '../../../hooks/useToday';
import { useFormatters } from '../../../i18n';
import type { DriverTask } from '../../../store/api';
import type { IconName } from '../../shared';

interface StartBlocker {
  icon: IconName;
  message: string;
}

/** Returns why no stop of `task` can be set underway, or undefined when one can. */
export function useStartBlocker(task: DriverTask): StartBlocker | undefined {
  const { t } = useTranslation('driver');
  const { formatDate } = useFormatters();
  const today = useToday();
  const activeTask = findActiveStop(useDriverTasks().tasks ?? [])?.task;

  if (task.delivery_date > today) {
    return { icon: 'calendar-clock', message: t('tasks.scheduledFor', { date: formatDate(task.delivery_date) }) };
  }
  if (task.status === 'assigned') return { icon: 'information-outline', message: t('run.acceptFirst') };
  if (!activeTask) return undefined;
  const message = activeTask.id === task.id ? t('run.stopActive') : t('run.otherTaskActive', { ref: activeTask.ref });
  return { icon: 'navigation-outline', message };
}
