import { useRef, useState } from 'react';

import { toTaskBody, type TaskDraft } from '../../../components/editor/taskDraft';
import { useDevice } from '../../../services/device';
import { toApiError, useCreateTaskMutation, useEditTaskMutation, type Task } from '../../../store/api';
import type { TaskEditor } from './useTaskEditor';

type TaskSubmission = { draft: TaskDraft; publish: boolean };

function isClientIdReused(error: unknown): boolean {
  return toApiError(error).error_code === 'client_id_reused';
}

/** Returns a function that creates or edits the form's task, and rejects with an ApiError. */
export function useTaskRequest({
  savedTask,
  rebaseOnCreatedTask,
}: TaskEditor): (submission: TaskSubmission) => Promise<Task> {
  // One id for the life of the form, so that trying again after a lost response creates nothing twice.
  const [clientId] = useState(useDevice().createId);
  const failedCreations = useRef<TaskSubmission[]>([]);
  const [createTask] = useCreateTaskMutation();
  const [editTask] = useEditTaskMutation();

  function sendCreation({ draft, publish }: TaskSubmission): ReturnType<typeof createTask> {
    return createTask({ taskCreation: { ...toTaskBody(draft), publish, client_id: clientId } });
  }

  function sendEdit({ id, version }: Task, { draft, publish }: TaskSubmission): Promise<Task> {
    return editTask({ taskId: id, taskEdit: { ...toTaskBody(draft), publish, version } }).unwrap();
  }

  /** The server returns the created task only for the content that it was created from. */
  async function editCreatedTask(publish: boolean): Promise<Task | undefined> {
    for (const creation of failedCreations.current) {
      const { data: task, error } = await sendCreation(creation);
      if (task) return sendEdit(task, { draft: rebaseOnCreatedTask(task, creation.draft), publish });
      if (!isClientIdReused(error)) throw error;
    }
    return undefined;
  }

  return async (submission) => {
    if (savedTask) return sendEdit(savedTask, submission);
    const { data, error } = await sendCreation(submission);
    if (data) return data;
    const editedTask = isClientIdReused(error) && (await editCreatedTask(submission.publish));
    if (editedTask) return editedTask;
    failedCreations.current.unshift(submission);
    throw error;
  };
}
