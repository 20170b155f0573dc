import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DriverScreenHeader } from '../../components/driver/DriverScreenHeader';
import { RunMenu } from '../../components/driver/run/RunMenu';
import { RunStops } from '../../components/driver/run/RunStops';
import { TaskSummary } from '../../components/driver/run/TaskSummary';
import { TaskGuard } from '../../components/driver/TaskGuard';
import { AssignmentButtons } from '../../components/driver/tasks/AssignmentButtons';
import { ActionBar, Button, HeaderButton, Screen } from '../../components/shared';
import { isStopFinished } from '../../domain/driverTasks';
import { useDriverTasks } from '../../hooks/useDriverTasks';
import { useFormatters } from '../../i18n';
import type { AppScreenProps } from '../../navigation/types';
import type { DriverTask } from '../../store/api';

function CompletedTask({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { isRefreshing, refresh } = useDriverTasks();
  const navigation = useNavigation();

  return (
    <Screen
      scroll={false}
      header={<DriverScreenHeader title={task.ref} subtitle={formatLongDate(task.delivery_date)} />}
      footer={
        <ActionBar>
          <Button label={t('actions.done')} onPress={navigation.goBack} />
        </ActionBar>
      }
    >
      <TaskSummary task={task} isRefreshing={isRefreshing} onRefresh={refresh} />
    </Screen>
  );
}

function OpenTask({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatLongDate } = useFormatters();
  const navigation = useNavigation();
  const isRunning = task.status === 'in_progress';
  const progress = { done: task.stops.filter(isStopFinished).length, count: task.stops.length };

  return (
    <Screen
      scroll={false}
      header={
        <DriverScreenHeader
          title={task.ref}
          subtitle={isRunning ? t('common:counts.stopsDone', progress) : formatLongDate(task.delivery_date)}
          actions={
            <>
              <HeaderButton
                icon="map-outline"
                label={t('map.open')}
                onPress={() => navigation.navigate('TaskMap', { taskId: task.id })}
              />
              {isRunning && <RunMenu task={task} />}
            </>
          }
        />
      }
      footer={
        task.status === 'assigned' && (
          <ActionBar>
            <AssignmentButtons task={task} />
          </ActionBar>
        )
      }
    >
      <RunStops task={task} />
    </Screen>
  );
}

export function TaskRunScreen({ route }: AppScreenProps<'TaskRun'>): ReactElement {
  return (
    <TaskGuard taskId={route.params.taskId}>
      {(task) => (task.status === 'completed' ? <CompletedTask task={task} /> : <OpenTask task={task} />)}
    </TaskGuard>
  );
}
