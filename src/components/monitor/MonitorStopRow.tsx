import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStopDisplayStatus, isStopUnfinished } from '../../domain/officeRules';
import { useTaskTime } from '../../hooks/useTaskTime';
import { useFormatters } from '../../i18n';
import type { Stop, TaskReference } from '../../store/api';
import { statusTones } from '../../theme';
import { IconDisc, joinParts, Touchable } from '../shared';
import { StopRow } from '../tasks/StopRow';
import { useEtaText } from './useEtaText';

interface MonitorStopRowProps {
  stop: Stop;
  task: TaskReference;
  now: number;
  onOpen: (stopId: string) => void;
}

export const MonitorStopRow = memo(function MonitorStopRow({
  stop,
  task,
  now,
  onOpen,
}: MonitorStopRowProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { formatWindow } = useFormatters();
  const formatTaskTime = useTaskTime(task.delivery_date);
  const getEtaText = useEtaText();
  const status = getStopDisplayStatus(stop, task);
  const eta = getEtaText(stop, now);
  const time = status === 'moved' ? null : (stop.completed_at ?? stop.arrived_at);
  const note = joinParts(
    time && formatTaskTime(time),
    eta?.text,
    isStopUnfinished(stop) && formatWindow(stop.window_start, stop.window_end),
    stop.issue_category && t(`common:feedbackCategory.${stop.issue_category}`),
    stop.close_reason === 'not_attempted' && t('stop.notAttempted'),
    !stop.is_current && (status === 'failed' || status === 'partial') && t('stop.rescheduled'),
    stop.is_recorded_by_office && t('common:recordedByOffice'),
    stop.has_open_conflict && t('conflict.title'),
  );

  return (
    <Touchable onPress={() => onOpen(stop.id)}>
      <StopRow
        leading={<IconDisc text={stop.number} tone={statusTones[status]} />}
        title={stop.name ?? t('common:stopNumber', { number: stop.number })}
        status={status}
        address={stop.address}
        note={note}
        isWarning={stop.has_open_conflict || eta?.isWarning}
      />
    </Touchable>
  );
});
