import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverTask } from '../../store/api';
import { EmptyState, Screen } from '../shared';
import { DriverScreenHeader } from './DriverScreenHeader';
import { LeaveStopButton } from './LeaveStopButton';
import { useStopChangeText } from './useStopChangeText';

/** Replaces the screen of a stop that is no longer active, and that has nothing left to record. */
export function ClosedStopScreen({ task, stopId }: { task: DriverTask; stopId: string }): ReactElement {
  const { t } = useTranslation('driver');
  const changeText = useStopChangeText(task.id, stopId);

  return (
    <Screen header={<DriverScreenHeader title={task.ref} />}>
      <EmptyState icon="map-marker-remove-outline" tone="neutral" title={changeText} message={t('closed.stopMessage')}>
        <LeaveStopButton taskId={task.id} />
      </EmptyState>
    </Screen>
  );
}
