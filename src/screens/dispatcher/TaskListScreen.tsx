import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttentionBanner } from '../../components/attention/AttentionBanner';
import { ATTENTION_POLLING } from '../../components/attention/attentionPolling';
import { Fab, OfflineNotice, PagedList, Screen } from '../../components/shared';
import { DayStats } from '../../components/tasks/DayStats';
import { ReassignSheet } from '../../components/tasks/ReassignSheet';
import { TaskCard } from '../../components/tasks/TaskCard';
import { TaskFilters, type TaskFilter } from '../../components/tasks/TaskFilters';
import { TaskListEmpty } from '../../components/tasks/TaskListEmpty';
import { TaskListHeader } from '../../components/tasks/TaskListHeader';
import { useLiveTasks } from '../../components/tasks/useLiveTasks';
import { useOpenTask } from '../../components/tasks/useOpenTask';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { AppStackParamList, TabParamList } from '../../navigation/types';
import { api, useGetAttentionCountQuery, useGetTaskCountsQuery, type TaskReference } from '../../store/api';

export function TaskListScreen(): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation<NavigationProp<TabParamList & AppStackParamList, 'Tasks'>>();
  const { params } = useRoute<RouteProp<TabParamList, 'Tasks'>>();
  const today = useToday();
  const date = params?.date ?? today;
  const openTask = useOpenTask();
  // The filter is in the route, so a screen that returns here with only a date, to show its task, also clears it.
  const filter: TaskFilter = { status: params?.status, driver: params?.driver };
  const setFilter = ({ status, driver }: TaskFilter) => navigation.setParams({ status, driver });
  const [filterRowKey, setFilterRowKey] = useState(0);
  const [reassignedTask, setReassignedTask] = useState<TaskReference | null>(null);

  const dayQuery = { deliveryDate: date, driverId: filter.driver?.id };
  const tasks = usePagedQuery(api.endpoints.listTasks, { ...dayQuery, status: filter.status });
  const counts = useGetTaskCountsQuery(dayQuery);
  const attentionCount = useGetAttentionCountQuery(undefined, ATTENTION_POLLING);
  const liveTasks = useLiveTasks().items;
  const lastSeenTimes = useMemo(() => new Map(liveTasks.map((task) => [task.id, task.last_seen_at])), [liveTasks]);

  const isFiltered = Boolean(filter.status ?? filter.driver);
  const hasTasks = tasks.items.length > 0;
  const attentionItemCount = attentionCount.data?.item_count ?? 0;

  function refreshScreen(): void {
    void Promise.all([tasks.refresh(), counts.refetch(), attentionCount.refetch()]);
  }

  function clearFilter(): void {
    setFilter({});
    // Remounting resets the row's scroll offset, which brings the selected "All" pill into view.
    setFilterRowKey((key) => key + 1);
  }

  return (
    <Screen
      scroll={false}
      header={
        <TaskListHeader date={date} onDateChange={(newDate) => navigation.setParams({ date: newDate })}>
          {counts.data?.has_any_task !== false && <DayStats counts={counts.currentData} />}
        </TaskListHeader>
      }
    >
      <PagedList
        hasFab
        list={{ ...tasks, isLoading: tasks.isLoading || counts.isLoading, refresh: refreshScreen }}
        extraData={lastSeenTimes}
        keyExtractor={(task) => task.id}
        getItemType={(task) => task.status}
        renderItem={({ item: task }) => (
          <TaskCard
            task={task}
            lastSeenAt={lastSeenTimes.get(task.id)}
            onOpen={openTask}
            onReassign={setReassignedTask}
          />
        )}
        header={
          <>
            <OfflineNotice />
            {attentionItemCount > 0 && <AttentionBanner itemCount={attentionItemCount} />}
            {(hasTasks || isFiltered) && (
              <TaskFilters
                key={filterRowKey}
                filter={filter}
                statusCounts={counts.currentData?.status_counts}
                onChange={setFilter}
              />
            )}
          </>
        }
        empty={
          <TaskListEmpty
            date={date}
            isFirstTask={counts.data?.has_any_task === false}
            filter={filter}
            onClearFilter={clearFilter}
          />
        }
      />
      {hasTasks && <Fab label={t('list.newTask')} onPress={() => navigation.navigate('TaskEditor', { date })} />}
      {reassignedTask && <ReassignSheet task={reassignedTask} onClose={() => setReassignedTask(null)} />}
    </Screen>
  );
}
