import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStopDisplayStatus, isStopUnfinished } from '../../domain/officeRules';
import { useTaskTime } from '../../hooks/useTaskTime';
import { useFormatters } from '../../i18n';
import type { Stop, TaskReference } from '../../store/api';
import { spacing, statusTones } from '../../theme';
import { IconDisc, joinParts, StatusChip, Text, Touchable } from '../shared';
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
  const isWarning = stop.has_open_conflict || eta?.isWarning;

  return (
    <Touchable onPress={() => onOpen(stop.id)} style={styles.row}>
      <IconDisc text={stop.number} tone={statusTones[status]} />
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={2}>
          {stop.name}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {stop.address}
        </Text>
        {note ? (
          <Text variant="caption" weight="medium" color="textSecondary" tone={isWarning ? 'warning' : undefined}>
            {note}
          </Text>
        ) : null}
      </View>
      <StatusChip status={status} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
