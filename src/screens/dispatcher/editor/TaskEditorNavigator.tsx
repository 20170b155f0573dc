import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { TaskDraft } from '../../../components/editor/taskDraft';
import { useDiscardGuard } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import type { Task } from '../../../store/api';
import { StopForm } from './StopForm';
import { TaskForm } from './TaskForm';
import { useTaskEditor } from './useTaskEditor';

/** `initialDraft` and `initialTask` are read once, so a live update never overwrites what is being typed. */
type TaskEditorNavigatorProps = { title: string; initialDraft: TaskDraft; initialTask?: Task; original?: Task };

const EditorStack = createNativeStackNavigator<{ TaskForm: undefined; StopForm: { stopKey?: string } }>();

/** A stack of its own gives the stop form a back gesture, while the unsaved task stays in this component. */
export function TaskEditorNavigator({
  title,
  initialDraft,
  initialTask,
  original,
}: TaskEditorNavigatorProps): ReactElement {
  const appNavigation = useNavigation<AppScreenProps<'TaskEditor'>['navigation']>();
  const editor = useTaskEditor(initialDraft, initialTask);
  const { allowLeave } = useDiscardGuard(editor.form.formState.isDirty);

  function leaveEditor(task: Task): void {
    allowLeave();
    if (editor.isPublished) appNavigation.goBack();
    else appNavigation.popTo('Tabs', { screen: 'Tasks', params: { date: task.delivery_date } });
  }

  return (
    <EditorStack.Navigator screenOptions={{ headerShown: false }}>
      <EditorStack.Screen name="TaskForm">
        {({ navigation }) => (
          <TaskForm
            editor={editor}
            title={title}
            original={original}
            onOpenStop={(stopKey) => navigation.navigate('StopForm', { stopKey })}
            onFinished={leaveEditor}
          />
        )}
      </EditorStack.Screen>
      <EditorStack.Screen name="StopForm">
        {({ navigation, route }) => (
          <StopForm
            editor={editor}
            stopKey={route.params.stopKey}
            taskTitle={title}
            onOpenNewStop={() => navigation.navigate('StopForm', {})}
          />
        )}
      </EditorStack.Screen>
    </EditorStack.Navigator>
  );
}
