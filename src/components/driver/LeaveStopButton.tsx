import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriverTasks } from '../../hooks/useDriverTasks';
import { Button } from '../shared';

/** Returns to the run, or to the task list if the task has left the phone. */
export function LeaveStopButton({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  const hasTask = useDriverTasks().tasks?.some(({ id }) => id === taskId);
  const action = hasTask ? StackActions.popTo('TaskRun', { taskId }) : StackActions.popToTop();

  return (
    <Button
      label={t(hasTask ? 'closed.backToRun' : 'closed.backToTasks')}
      onPress={() => navigation.dispatch(action)}
    />
  );
}
