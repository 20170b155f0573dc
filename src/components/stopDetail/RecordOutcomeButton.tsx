import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canRecordOutcome } from '../../domain/officeRules';
import { isFinishedStatus } from '../../domain/stopOutcomes';
import { useFormatters } from '../../i18n';
import type { StopWithTask } from '../../store/api';
import { Button } from '../shared';

export function RecordOutcomeButton({ stop }: { stop: StopWithTask }): ReactElement | null {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  if (!canRecordOutcome(stop, stop.task, getToday())) return null;
  return (
    <Button
      variant="outlined"
      icon="file-document-edit-outline"
      label={t(isFinishedStatus(stop.status) ? 'outcome.correct' : 'outcome.record')}
      onPress={() => navigation.navigate('RecordOutcome', { stopId: stop.id })}
    />
  );
}
