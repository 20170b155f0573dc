import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toDuplicateDraft, toTaskDraft } from '../../../components/editor/taskDraft';
import { QueryScreen, ScreenHeader } from '../../../components/shared';
import { addDays, useFormatters } from '../../../i18n';
import type { AppScreenProps } from '../../../navigation/types';
import { useGetTaskQuery, type Task } from '../../../store/api';
import { TaskEditorNavigator } from './TaskEditorNavigator';

export function TaskEditorScreen({ route }: AppScreenProps<'TaskEditor'>): ReactElement {
  const { taskId, duplicateTaskId, date } = route.params ?? {};
  const { t } = useTranslation('editor');
  const today = useFormatters().getToday();
  const sourceTaskId = taskId ?? duplicateTaskId;
  const query = useGetTaskQuery(sourceTaskId ? { taskId: sourceTaskId } : skipToken);

  if (!sourceTaskId) {
    const emptyDraft = { ref: '', delivery_date: date ?? today, driver: null, stops: [] };
    return <TaskEditorNavigator title={t('title.new')} initialDraft={emptyDraft} />;
  }

  const title = t(taskId ? 'title.edit' : 'title.duplicate');

  function renderEditor(task: Task): ReactElement {
    if (taskId) return <TaskEditorNavigator title={title} initialDraft={toTaskDraft(task)} initialTask={task} />;

    const nextDate = task.delivery_date < today ? today : addDays(task.delivery_date, 1);
    return (
      <TaskEditorNavigator title={title} initialDraft={toDuplicateDraft(task, date ?? nextDate)} original={task} />
    );
  }

  return (
    <QueryScreen query={query} header={<ScreenHeader title={title} />}>
      {renderEditor}
    </QueryScreen>
  );
}
