import { useAppSelector } from '../store/hooks';
import { selectSyncIssues } from '../store/outbox/syncIssues';

/** True when proof for the stop, or for any stop of the task, with this id became a sync conflict. */
export function useIsSentToOffice(stopOrTaskId: string): boolean {
  return useAppSelector((state) =>
    selectSyncIssues(state).some(({ isSentToOffice, items: [{ action }] }) => {
      const isMatch = action.task_id === stopOrTaskId || ('stop_id' in action && action.stop_id === stopOrTaskId);
      return isSentToOffice && isMatch;
    }),
  );
}
