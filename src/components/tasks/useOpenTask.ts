import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TaskReference } from '../../store/api';

/** Returns a function that opens a draft in the editor, and any other task in the monitor, at `stopId` if given. */
export function useOpenTask(): (task: TaskReference, stopId?: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (task, stopId) => {
      if (task.status === 'draft') navigation.navigate('TaskEditor', { taskId: task.id });
      else navigation.navigate('TaskMonitor', { taskId: task.id, stopId });
    },
    [navigation],
  );
}
