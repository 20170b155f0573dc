import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isStopActive } from '../../domain/driverTasks';
import type { DriverStop, DriverTask } from '../../store/api';
import { Button, EmptyState, Screen } from '../shared';
import { DriverScreenHeader } from './DriverScreenHeader';
import { TaskGuard } from './TaskGuard';

export interface ActiveStopProps {
  task: DriverTask;
  stop: DriverStop;
  /** Runs an action that ends the attempt, and then returns to the run. */
  endAttempt: (action: () => Promise<unknown>) => Promise<void>;
}

interface ActiveStopGuardProps {
  taskId: string;
  stopId: string;
  children: (props: ActiveStopProps) => ReactElement;
}

/** Renders a screen for as long as its stop is underway or arrived. The office can end that at any time. */
export function ActiveStopGuard({ taskId, stopId, children }: ActiveStopGuardProps): ReactElement {
  const { t } = useTranslation('driver');
  const navigation = useNavigation();
  // Keeps the content in place between the driver's own last action and the end of the closing transition.
  const [endingStop, setEndingStop] = useState<DriverStop>();

  function returnToRun(): void {
    navigation.dispatch(StackActions.popTo('TaskRun', { taskId }));
  }

  async function endAttempt(stop: DriverStop, action: () => Promise<unknown>): Promise<void> {
    setEndingStop(stop);
    try {
      await action();
    } catch (error) {
      setEndingStop(undefined);
      throw error;
    }
    returnToRun();
  }

  function renderStop(task: DriverTask): ReactElement {
    const stop = endingStop ?? task.stops.find(({ id }) => id === stopId);
    if (stop && isStopActive(stop)) return children({ task, stop, endAttempt: (action) => endAttempt(stop, action) });
    return (
      <Screen header={<DriverScreenHeader title={task.ref} />}>
        <EmptyState
          icon="map-marker-remove-outline"
          tone="neutral"
          title={t('closed.stopTitle')}
          message={t('closed.stopMessage')}
        >
          <Button label={t('closed.backToRun')} onPress={returnToRun} />
        </EmptyState>
      </Screen>
    );
  }

  return <TaskGuard taskId={taskId}>{renderStop}</TaskGuard>;
}
