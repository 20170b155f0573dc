import { toTaskBody, type TaskDraft } from '../../../components/editor/taskDraft';
import { useIdempotentRequest } from '../../../hooks/useIdempotentRequest';
import { useCreateTaskMutation, useEditTaskMutation, type Task } from '../../../store/api';
import type { TaskEditor } from './useTaskEditor';

type TaskSubmission = { draft: TaskDraft; publish: boolean };

/** Returns a function that creates or edits the form's task, and rejects with an ApiError. */
export function useTaskRequest({
  savedTask,
  rebaseOnCreatedTask,
}: TaskEditor): (submission: TaskSubmission) => Promise<Task> {
  const [createTask] = useCreateTaskMutation();
  const [editTask] = useEditTaskMutation();
  const sendCreation = useIdempotentRequest(({ draft, publish }: TaskSubmission, clientId) =>
    createTask({ taskCreation: { ...toTaskBody(draft), publish, client_id: clientId } }).unwrap(),
  );

  function sendEdit({ id, version }: Task, { draft, publish }: TaskSubmission): Promise<Task> {
    return editTask({ taskId: id, taskEdit: { ...toTaskBody(draft), publish, version } }).unwrap();
  }

  return async (submission) => {
    if (savedTask) return sendEdit(savedTask, submission);
    const { result: task, savedInput, isEarlierInput } = await sendCreation(submission);
    if (!isEarlierInput) return task;
    return sendEdit(task, { draft: rebaseOnCreatedTask(task, savedInput.draft), publish: submission.publish });
  };
}
