import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isTaskOpen } from '../../domain/officeRules';
import { isFinishedStatus } from '../../domain/stopOutcomes';
import { useAllPages } from '../../hooks/useAllPages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../store/api';
import { Avatar, joinParts, Notice, SelectField, Skeleton } from '../shared';

interface OpenTaskFieldProps {
  date: string;
  excludedTaskId?: string;
  value: string | null;
  error?: string;
  onChange: (taskId: string) => void;
  onChooseNewTask: () => void;
}

/** Picks one of a day's published tasks that have not ended. */
export function OpenTaskField({
  date,
  excludedTaskId,
  onChooseNewTask,
  ...fieldProps
}: OpenTaskFieldProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const tasks = useAllPages(usePagedQuery(api.endpoints.listTasks, { deliveryDate: date, isEnded: false }));
  const options = tasks.items
    .filter((task) => isTaskOpen(task) && task.id !== excludedTaskId)
    .map((task) => ({
      value: task.id,
      label: joinParts(task.ref, task.driver?.display_name),
      description: joinParts(
        t(`common:status.${task.status}`),
        t('common:counts.stopsDone', {
          done: task.stop_statuses.filter(isFinishedStatus).length,
          count: task.stop_statuses.length,
        }),
      ),
      leading: <Avatar name={task.driver?.display_name} />,
    }));

  if (options.length > 0) return <SelectField {...fieldProps} label={t('target.task')} options={options} />;
  if (tasks.isLoading) return <Skeleton height={58} />;
  if (tasks.error) {
    return (
      <Notice
        tone="danger"
        message={t('target.loadFailed')}
        actionLabel={t('common:actions.retry')}
        onPress={tasks.refresh}
      />
    );
  }
  return <Notice message={t('target.noOpenTask')} actionLabel={t('list.newTask')} onPress={onChooseNewTask} />;
}
