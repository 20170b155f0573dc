import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverTasks } from '../../hooks/useDriverTasks';
import type { DriverTask } from '../../store/api';
import { ErrorState, ListSkeleton, Screen } from '../shared';
import { ClosedTask } from './ClosedTask';
import { DriverScreenHeader } from './DriverScreenHeader';

interface TaskGuardProps {
  taskId: string;
  children: (task: DriverTask) => ReactElement;
}

/** Renders a screen for as long as its task is the driver's, and otherwise says why it is not shown. */
export function TaskGuard({ taskId, children }: TaskGuardProps): ReactElement {
  const { t } = useTranslation('driver');
  const { tasks, error, isLoading, isRefreshing, refresh } = useDriverTasks();
  const task = tasks?.find(({ id }) => id === taskId);

  if (task && task.status !== 'declined') return children(task);
  return (
    <Screen header={<DriverScreenHeader title={t('run.title')} />}>
      {isLoading && <ListSkeleton />}
      {tasks ? <ClosedTask /> : error && <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />}
    </Screen>
  );
}
