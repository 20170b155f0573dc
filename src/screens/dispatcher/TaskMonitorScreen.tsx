import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonitorSkeleton } from '../../components/monitor/MonitorSkeleton';
import { TaskMonitor } from '../../components/monitor/TaskMonitor';
import { QueryScreen, ScreenHeader } from '../../components/shared';
import { StopDetailSheet } from '../../components/stopDetail/StopDetailSheet';
import type { AppScreenProps } from '../../navigation/types';
import { useGetTaskQuery, type StopWithTask } from '../../store/api';

export function TaskMonitorScreen({ navigation, route }: AppScreenProps<'TaskMonitor'>): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { taskId, stopId } = route.params;
  const taskQuery = useGetTaskQuery({ taskId });
  // A sheet is drawn above every screen, so it must leave while another screen covers this one.
  const isFocused = useIsFocused();
  const selectStop = useCallback((id?: string) => navigation.setParams({ stopId: id }), [navigation]);

  function openLinkedStop(stop: StopWithTask): void {
    if (stop.task_id === taskId) selectStop(stop.id);
    else navigation.push('TaskMonitor', { taskId: stop.task_id, stopId: stop.id });
  }

  if (!taskQuery.currentData && !taskQuery.error) return <MonitorSkeleton />;
  return (
    <QueryScreen query={taskQuery} header={<ScreenHeader title={t('monitor.title')} />}>
      {(task) => {
        const stop = task.stops.find(({ id }) => id === stopId);
        return (
          <>
            <TaskMonitor key={task.id} task={task} onOpenStop={selectStop} />
            {stop && isFocused && (
              <StopDetailSheet
                key={stop.id}
                stop={stop}
                task={task}
                onOpenLinkedStop={openLinkedStop}
                onClose={() => selectStop()}
              />
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
