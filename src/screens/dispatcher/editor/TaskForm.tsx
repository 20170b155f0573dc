import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddStopPanel } from '../../../components/editor/AddStopPanel';
import { RoutePreview } from '../../../components/editor/RoutePreview';
import { StopDraftList } from '../../../components/editor/StopDraftList';
import { StopsHeading } from '../../../components/editor/StopsHeading';
import { getStopProblem, MAX_STOP_COUNT, type StopDraft } from '../../../components/editor/taskDraft';
import { TaskFields } from '../../../components/editor/TaskFields';
import {
  HeaderButton,
  joinParts,
  Notice,
  Screen,
  ScreenHeader,
  useConfirm,
  useToast,
} from '../../../components/shared';
import { useDeleteDraftMutation, type Task } from '../../../store/api';
import { spacing } from '../../../theme';
import { DuplicateNotice } from './DuplicateNotice';
import { TaskSaveBar } from './TaskSaveBar';
import type { TaskEditor } from './useTaskEditor';
import { useTaskSaving } from './useTaskSaving';

type TaskFormProps = {
  editor: TaskEditor;
  title: string;
  /** The task that is being duplicated. */
  original: Task | undefined;
  /** Opens the stop form, for a new stop when `stopKey` is omitted. */
  onOpenStop(stopKey?: string): void;
  /** `task` has been saved or deleted. */
  onFinished(task: Task): void;
};

export function TaskForm({ editor, title, original, onOpenStop, onFinished }: TaskFormProps): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const { form, savedTask, stops, stopNumbers, setStops, removeStop } = editor;
  const listRef = useRef<FlashListRef<StopDraft>>(null);
  const [deleteDraft, { isLoading: isDeleting }] = useDeleteDraftMutation();
  const saving = useTaskSaving(editor, {
    onSaved: onFinished,
    onFieldError: () => listRef.current?.scrollToTop({ animated: true }),
  });
  const incompleteStops = stops.filter(({ content }) => getStopProblem(content));

  async function confirmDeletion(draft: Task): Promise<void> {
    const question = { title: t('delete.title', { ref: draft.ref }), message: t('delete.message') };
    if (!(await confirm({ ...question, confirmLabel: t('common:actions.delete'), destructive: true }))) return;
    const { error } = await deleteDraft({ taskId: draft.id });
    if (error) return showError(error);
    showToast(t('delete.done', { ref: draft.ref }));
    onFinished(draft);
  }

  const headerActions = (
    <>
      {stops.length > 0 && stops.length < MAX_STOP_COUNT && (
        <HeaderButton icon="map-marker-plus-outline" label={t('stops.new')} onPress={onOpenStop} />
      )}
      {savedTask?.status === 'draft' && (
        <HeaderButton
          icon="trash-can-outline"
          label={t('delete.action')}
          disabled={isDeleting}
          onPress={() => confirmDeletion(savedTask)}
        />
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={title}
          subtitle={savedTask && joinParts(savedTask.ref, t(`common:status.${savedTask.status}`))}
          actions={headerActions}
        />
      }
      footer={<TaskSaveBar editor={editor} saving={saving} />}
    >
      <StopDraftList
        ref={listRef}
        stops={stops}
        stopNumbers={stopNumbers}
        onEdit={onOpenStop}
        onReorder={setStops}
        onRemove={removeStop}
        header={
          <View style={styles.fields}>
            <TaskFields control={form.control} savedTask={savedTask} />
            {original && <DuplicateNotice editor={editor} original={original} />}
            <RoutePreview stops={stops} stopNumbers={stopNumbers} />
            {incompleteStops.length > 0 && (
              <Notice
                message={t('stops.incomplete', { count: incompleteStops.length })}
                onPress={() => onOpenStop(incompleteStops[0]?.key)}
              />
            )}
            <StopsHeading stops={stops} onReorder={setStops} />
          </View>
        }
        footer={<AddStopPanel stopCount={stops.length} onAdd={onOpenStop} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingBottom: spacing.md } });
