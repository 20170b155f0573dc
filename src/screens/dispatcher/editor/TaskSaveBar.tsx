import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getStopProblem, hasTaskEnded } from '../../../components/editor/taskDraft';
import { ActionBar, Button } from '../../../components/shared';
import type { TaskEditor } from './useTaskEditor';
import type { TaskSaving } from './useTaskSaving';

export function TaskSaveBar({ editor, saving }: { editor: TaskEditor; saving: TaskSaving }): ReactElement {
  const { t } = useTranslation('editor');
  const { form, savedTask, isPublished, stops, stopNumbers } = editor;
  const { runningAction, error, hasConflict, saveTask } = saving;
  const driver = useWatch({ control: form.control, name: 'driver' });

  function getBlocker(): string | undefined {
    if (savedTask && hasTaskEnded(savedTask)) return t('task.ended');
    if (stops.length === 0) return t(isPublished ? 'blocker.lastStop' : 'blocker.stops');
    const incompleteStop = stops.find(({ content }) => getStopProblem(content));
    if (incompleteStop) return t('blocker.stop', { number: stopNumbers.get(incompleteStop.key) });
    return isPublished || driver?.active ? undefined : t('blocker.driver');
  }

  if (hasConflict) {
    return (
      <ActionBar error={error}>
        <Button icon="call-merge" label={t('conflict.merge')} onPress={saving.mergeLatestVersion} />
      </ActionBar>
    );
  }
  const blocker = getBlocker();
  return (
    <ActionBar hint={blocker} error={error}>
      <Button
        variant={isPublished ? 'primary' : 'outlined'}
        label={t(isPublished ? 'task.saveChanges' : 'task.saveDraft')}
        loading={runningAction === 'save'}
        disabled={runningAction === 'publish' || (isPublished && blocker !== undefined)}
        onPress={() => saveTask('save')}
      />
      {!isPublished && (
        <Button
          label={t('task.publish')}
          loading={runningAction === 'publish'}
          disabled={runningAction === 'save' || blocker !== undefined}
          onPress={() => saveTask('publish')}
        />
      )}
    </ActionBar>
  );
}
