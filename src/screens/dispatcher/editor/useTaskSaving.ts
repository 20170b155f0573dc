import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskDraft } from '../../../components/editor/taskDraft';
import { useToast } from '../../../components/shared';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { toApiError, useLazyGetTaskQuery, type ApiError, type Task } from '../../../store/api';
import type { TaskEditor } from './useTaskEditor';
import { useTaskRequest } from './useTaskRequest';

const FIELD_BY_ERROR_CODE: Partial<Record<string, 'ref' | 'driver'>> = {
  reference_exists: 'ref',
  driver_required: 'driver',
};

/** The refusals that mean that the task has moved on since the form was loaded. */
const CONFLICT_ERROR_CODES = ['stale_version', 'stop_not_editable', 'invalid_task_status'];

type TaskSavingOptions = { onSaved(task: Task): void; onFieldError(): void };

export type TaskSaving = {
  runningAction: 'save' | 'publish' | null;
  /** A failure that belongs to no field. The form keeps its content after any failure. */
  error: ApiError | null;
  hasConflict: boolean;
  saveTask(action: 'save' | 'publish'): Promise<void>;
  mergeLatestVersion(): Promise<void>;
};

export function useTaskSaving(editor: TaskEditor, { onSaved, onFieldError }: TaskSavingOptions): TaskSaving {
  const { t } = useTranslation('editor');
  const { showToast, showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const { form, savedTask, rebaseOn } = editor;
  const submitTask = useTaskRequest(editor);
  const [fetchTask] = useLazyGetTaskQuery();
  const [runningAction, setRunningAction] = useState<TaskSaving['runningAction']>(null);
  const [error, setError] = useState<ApiError | null>(null);

  function showSaveError(saveError: ApiError): void {
    const fieldName = FIELD_BY_ERROR_CODE[saveError.error_code];
    if (!fieldName) return setError(saveError);
    form.setError(fieldName, { message: getErrorMessage(saveError) });
    onFieldError();
  }

  async function sendTask(draft: TaskDraft, action: 'save' | 'publish'): Promise<void> {
    setError(null);
    setRunningAction(action);
    const task = await submitTask({ draft, publish: action === 'publish' }).catch((saveError: unknown) =>
      showSaveError(toApiError(saveError)),
    );
    setRunningAction(null);
    if (!task) return;

    showToast(t(`saved.${task.status === 'draft' ? 'draft' : action}`, { ref: task.ref }));
    onSaved(task);
  }

  async function mergeLatestVersion(): Promise<void> {
    if (!savedTask) return;
    const result = await fetchTask({ taskId: savedTask.id });
    if (result.error || !result.data) return showError(result.error);
    rebaseOn(result.data);
    setError(null);
    showToast(t('conflict.merged'));
  }

  return {
    runningAction,
    error,
    hasConflict: error !== null && CONFLICT_ERROR_CODES.includes(error.error_code),
    saveTask: (action) => form.handleSubmit((draft) => sendTask(draft, action), onFieldError)(),
    mergeLatestVersion,
  };
}
