import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { mergeCreatedTask, mergeTaskDrafts } from '../../../components/editor/mergeTaskDrafts';
import { getStopNumbers, toTaskDraft, type StopDraft, type TaskDraft } from '../../../components/editor/taskDraft';
import { useConfirm } from '../../../components/shared';
import type { Task } from '../../../store/api';

export type TaskEditor = {
  form: UseFormReturn<TaskDraft>;
  /** The server's version that the form is based on. Undefined for a new task. */
  savedTask: Task | undefined;
  isPublished: boolean;
  stops: StopDraft[];
  stopNumbers: Map<string, number>;
  nextStopNumber: number;
  setStops(stops: StopDraft[]): void;
  /** Asks first, and resolves to whether the stop was removed. */
  removeStop(stop: StopDraft): Promise<boolean>;
  /** Keeps the dispatcher's changes, on top of a newer version from the server. */
  rebaseOn(latestTask: Task): void;
  /** Turns the form into an edit of the task that an earlier save of `sentDraft` created. Returns its new values. */
  rebaseOnCreatedTask(createdTask: Task, sentDraft: TaskDraft): TaskDraft;
};

/** The unsaved state of one task, shared by the task form and the stop form. */
export function useTaskEditor(initialDraft: TaskDraft, initialTask: Task | undefined): TaskEditor {
  const { t } = useTranslation('editor');
  const confirm = useConfirm();
  const [savedTask, setSavedTask] = useState(initialTask);
  const form = useForm<TaskDraft>({
    defaultValues: initialDraft,
    resolver: zodResolver(
      z.object({
        ref: z.string().trim().min(1, t('task.referenceRequired')),
        delivery_date: z.iso.date(),
        driver: z.custom<TaskDraft['driver']>(),
        stops: z.custom<StopDraft[]>(),
      }),
    ),
  });
  const stops = useWatch({ control: form.control, name: 'stops' });
  const isPublished = savedTask !== undefined && savedTask.status !== 'draft';
  const lastPublishedNumber = isPublished ? Math.max(0, ...savedTask.stops.map(({ number }) => number)) : 0;
  const stopNumbers = useMemo(() => getStopNumbers(stops, lastPublishedNumber), [stops, lastPublishedNumber]);

  function setStops(newStops: StopDraft[]): void {
    form.setValue('stops', newStops, { shouldDirty: true });
  }

  async function removeStop(stop: StopDraft): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('stop.removeTitle', { number: stopNumbers.get(stop.key) }),
      message: stop.number === null ? stop.content.address : t('stop.withdrawMessage'),
      confirmLabel: t('stop.remove'),
      destructive: true,
    });
    if (isConfirmed) setStops(stops.filter(({ key }) => key !== stop.key));
    return isConfirmed;
  }

  function applyMerge(latestTask: Task, mergedDraft: TaskDraft): TaskDraft {
    // A task that has started meanwhile keeps its date and driver.
    const fixedFields = latestTask.status === 'in_progress' && {
      delivery_date: latestTask.delivery_date,
      driver: latestTask.driver,
    };
    const draft = { ...mergedDraft, ...fixedFields };
    form.reset(draft, { keepDefaultValues: true });
    setSavedTask(latestTask);
    return draft;
  }

  function rebaseOn(latestTask: Task): void {
    if (!savedTask) return;
    applyMerge(latestTask, mergeTaskDrafts(toTaskDraft(savedTask), form.getValues(), toTaskDraft(latestTask)));
  }

  function rebaseOnCreatedTask(createdTask: Task, sentDraft: TaskDraft): TaskDraft {
    return applyMerge(createdTask, mergeCreatedTask(sentDraft, form.getValues(), toTaskDraft(createdTask)));
  }

  const nextStopNumber = Math.max(lastPublishedNumber, ...stopNumbers.values()) + 1;
  return {
    form,
    savedTask,
    isPublished,
    stops,
    stopNumbers,
    nextStopNumber,
    setStops,
    removeStop,
    rebaseOn,
    rebaseOnCreatedTask,
  };
}
