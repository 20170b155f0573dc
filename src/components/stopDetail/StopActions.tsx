import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canMoveStop, canRecordOutcome, canRescheduleStop, isFinishedStatus } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import type { StopWithTask } from '../../store/api';
import { Button } from '../shared';

export function StopActions({ stop }: { stop: StopWithTask }): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  const { task, id: stopId } = stop;
  return (
    <>
      {canRescheduleStop(stop) && (
        <Button
          variant="tonal"
          icon="calendar-refresh-outline"
          label={t('actions.reschedule')}
          onPress={() => navigation.navigate('RescheduleStop', { stopId })}
        />
      )}
      {canMoveStop(stop, task) && (
        <Button
          variant="tonal"
          icon="swap-horizontal"
          label={t('actions.moveStop')}
          onPress={() => navigation.navigate('MoveStops', { taskId: task.id, stopId })}
        />
      )}
      {canRecordOutcome(stop, task, getToday()) && (
        <Button
          variant="outlined"
          icon="file-document-edit-outline"
          label={t(isFinishedStatus(stop.status) ? 'outcome.correct' : 'outcome.record')}
          onPress={() => navigation.navigate('RecordOutcome', { stopId })}
        />
      )}
    </>
  );
}
