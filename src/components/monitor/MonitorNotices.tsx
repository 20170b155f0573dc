import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canReassignTask, isSilent, isTaskOpen } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n';
import type { Position, Task } from '../../store/api';
import { spacing } from '../../theme';
import { Notice, OfflineNotice } from '../shared';
import { LoadCheckNotice } from './LoadCheckNotice';

interface MonitorNoticesProps {
  task: Task;
  position: Position | null;
  onReassign: () => void;
  onOpenStop: (stopId: string) => void;
}

/** What is wrong with the task, each with its fix. */
export function MonitorNotices({ task, position, onReassign, onOpenStop }: MonitorNoticesProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const conflictStop = task.stops.find((stop) => stop.has_open_conflict);
  const driverFix = canReassignTask(task)
    ? { actionLabel: t('actions.reassign'), onPress: onReassign }
    : { actionLabel: t('actions.moveStops'), onPress: () => navigation.navigate('MoveStops', { taskId: task.id }) };

  return (
    <>
      <OfflineNotice style={styles.notice} />
      {conflictStop && (
        <Notice
          tone="danger"
          icon="sync-alert"
          message={t('monitor.conflict', { number: conflictStop.number })}
          actionLabel={t('actions.review')}
          onPress={() => onOpenStop(conflictStop.id)}
          style={styles.notice}
        />
      )}
      {task.status === 'declined' && (
        <Notice
          tone="danger"
          icon="thumb-down-outline"
          message={t('quote', { text: task.decline_reason })}
          style={styles.notice}
          {...driverFix}
        />
      )}
      {isTaskOpen(task) && !task.driver?.active && (
        <Notice icon="account-off-outline" message={t('task.driverInactive')} style={styles.notice} {...driverFix} />
      )}
      {position && isSilent(position.at, now) && (
        <Notice
          icon="signal-off"
          message={t('monitor.silent', { age: formatAge(position.at, now) })}
          style={styles.notice}
          {...driverFix}
        />
      )}
      {isTaskOpen(task) && <LoadCheckNotice stops={task.stops} style={styles.notice} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
