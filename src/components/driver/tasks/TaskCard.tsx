import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isStopActive, isStopFinished } from '../../../domain/driverTasks';
import { useFormatters } from '../../../i18n';
import type { DriverTask } from '../../../store/api';
import { sizes, spacing } from '../../../theme';
import {
  Button,
  Card,
  ChangeTransition,
  joinParts,
  StatusChip,
  StopProgressBar,
  Text,
  TitleRow,
  Touchable,
  useIsNarrow,
} from '../../shared';
import { Fact } from '../Fact';
import { splitAddress } from '../splitAddress';
import { AssignmentButtons } from './AssignmentButtons';
import { TaskFacts } from './TaskFacts';

function TaskProgress({ task: { stops } }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const activeStop = stops.find(isStopActive);
  return (
    <>
      <StopProgressBar statuses={stops.map((stop) => stop.status)} />
      <Text variant="bodySmall" color="textSecondary">
        {t('common:counts.stopsDone', { done: stops.filter(isStopFinished).length, count: stops.length })}
      </Text>
      {activeStop && <Fact icon="map-marker-outline" text={splitAddress(activeStop.address).street} isEmphasized />}
    </>
  );
}

interface TaskCardProps {
  task: DriverTask;
  today: string;
}

export function TaskCard({ task, today }: TaskCardProps): ReactElement {
  const { t } = useTranslation('driver');
  const { formatDate, formatDay } = useFormatters();
  const navigation = useNavigation();
  const runningVariant = useIsNarrow() ? 'title' : 'headline';
  const isRunning = task.status === 'in_progress';
  const isAccepted = task.status === 'accepted';
  const isScheduled = task.delivery_date > today;
  const showsDay = task.delivery_date !== today && !(isAccepted && isScheduled);

  function openTask(): void {
    navigation.navigate('TaskRun', { taskId: task.id });
  }

  return (
    <Card highlighted={isRunning} style={styles.card}>
      <Touchable onPress={openTask} style={styles.overview}>
        <TitleRow
          trailing={
            <ChangeTransition key={task.id} value={task.status}>
              <StatusChip status={task.status} />
            </ChangeTransition>
          }
        >
          <Text variant={isRunning ? runningVariant : 'subtitle'}>
            {joinParts(task.ref, showsDay && formatDay(task.delivery_date))}
          </Text>
        </TitleRow>
        {isRunning || task.status === 'completed' ? <TaskProgress task={task} /> : <TaskFacts task={task} />}
        {isAccepted && isScheduled && (
          <Fact icon="calendar-clock" text={t('tasks.scheduledFor', { date: formatDate(task.delivery_date) })} />
        )}
      </Touchable>
      {task.status === 'assigned' && <AssignmentButtons task={task} />}
      {isAccepted && !isScheduled && <Button label={t('tasks.start')} icon="play" onPress={openTask} />}
      {isRunning && <Button label={t('tasks.continue')} icon="navigation" onPress={openTask} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  overview: { minHeight: sizes.touchTarget, gap: spacing.sm },
});
