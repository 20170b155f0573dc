import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { findActiveStop, type TaskStop } from '../../domain/driverTasks';
import { useDriverTasks } from '../../hooks/useDriverTasks';
import { useAppSelector } from '../../store/hooks';
import { selectInterruptedStop } from '../../store/outbox/selectors';
import { ClosedStopScreen } from './ClosedStopScreen';
import { TaskGuard } from './TaskGuard';

export interface ActiveStopProps extends TaskStop {
  /** The office has ended the attempt. It still takes a receipt or feedback, but no other action. */
  isInterrupted: boolean;
  /** Runs an action that ends the attempt, and then returns to the run. */
  endAttempt: (action: () => Promise<unknown>) => Promise<void>;
}

type GuardedStop = Omit<ActiveStopProps, 'endAttempt'>;

interface ActiveStopGuardProps {
  taskId: string;
  stopId: string;
  children: (props: ActiveStopProps) => ReactElement;
}

function useGuardedStop(stopId: string): GuardedStop | undefined {
  const activeStop = findActiveStop(useDriverTasks().tasks ?? []);
  const interruptedStop = useAppSelector(selectInterruptedStop);
  const taskStop = activeStop ?? interruptedStop;
  return taskStop?.stop.id === stopId ? { ...taskStop, isInterrupted: !activeStop } : undefined;
}

/** Renders a screen of the active stop. It stays mounted when the office ends the attempt, so no input is lost. */
export function ActiveStopGuard({ taskId, stopId, children }: ActiveStopGuardProps): ReactElement {
  const navigation = useNavigation();
  // Keeps the content in place between the driver's own last action and the end of the closing transition.
  const [endingStop, setEndingStop] = useState<GuardedStop>();
  const currentStop = useGuardedStop(stopId);
  const guardedStop = endingStop ?? currentStop;

  async function endAttempt(action: () => Promise<unknown>): Promise<void> {
    setEndingStop(guardedStop);
    try {
      await action();
    } catch (error) {
      setEndingStop(undefined);
      throw error;
    }
    navigation.dispatch(StackActions.popTo('TaskRun', { taskId }));
  }

  if (guardedStop) return children({ ...guardedStop, endAttempt });
  return <TaskGuard taskId={taskId}>{(task) => <ClosedStopScreen task={task} stopId={stopId} />}</TaskGuard>;
}
