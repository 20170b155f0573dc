import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedTask } from '../../components/driver/ClosedTask';
import { DriverScreenHeader } from '../../components/driver/DriverScreenHeader';
import { TaskSummary } from '../../components/driver/run/TaskSummary';
import { QueryView, Screen } from '../../components/shared';
import { useFormatters } from '../../i18n';
import type { AppScreenProps } from '../../navigation/types';
import { useGetDriverTaskQuery } from '../../store/api';

export function PastTaskScreen({ route }: AppScreenProps<'PastTask'>): ReactElement {
  const { t } = useTranslation('driver');
  const { formatLongDate } = useFormatters();
  const query = useGetDriverTaskQuery({ taskId: route.params.taskId });
  const task = query.currentData;

  return (
    <Screen
      scroll={task?.status !== 'completed'}
      header={
        <DriverScreenHeader title={task?.ref ?? t('run.title')} subtitle={task && formatLongDate(task.delivery_date)} />
      }
    >
      <QueryView query={query}>
        {(loadedTask) =>
          loadedTask.status === 'completed' ? (
            <TaskSummary task={loadedTask} isRefreshing={false} onRefresh={query.refetch} />
          ) : (
            <ClosedTask isCancelled={loadedTask.status === 'cancelled'} />
          )
        }
      </QueryView>
    </Screen>
  );
}
