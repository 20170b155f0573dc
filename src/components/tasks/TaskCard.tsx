import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canReassignTask } from '../../domain/officeRules';
import { useFormatters } from '../../i18n';
import type { TaskReference, TaskSummary } from '../../store/api';
import { spacing } from '../../theme';
import { Avatar, Button, Card, ChangeTransition, joinParts, StatusChip, Text, TitleRow, Touchable } from '../shared';
import { TaskProgress } from './TaskProgress';

interface TaskCardProps {
  task: TaskSummary;
  /** A more recent value than the task's own. */
  lastSeenAt?: string | null;
  showDate?: boolean;
  onOpen: (task: TaskReference) => void;
  /** Offered when the driver declined or was deactivated. */
  onReassign?: (task: TaskReference) => void;
}

export const TaskCard = memo(function TaskCard({
  task,
  lastSeenAt,
  showDate,
  onOpen,
  onReassign,
}: TaskCardProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { formatDay } = useFormatters();
  const isInProgress = task.status === 'in_progress';
  const hasProgress = (isInProgress || task.status === 'completed') && task.stop_statuses.length > 0;
  const needsDriver = canReassignTask(task) && (task.status === 'declined' || !task.driver?.active);

  return (
    <Card highlighted={isInProgress} style={styles.card}>
      <Touchable onPress={() => onOpen(task)} style={styles.summary}>
        <View style={styles.row}>
          <Avatar name={task.driver?.display_name} />
          <View style={styles.fill}>
            <TitleRow
              alignTop
              style={styles.heading}
              trailing={
                <ChangeTransition key={task.id} value={task.status}>
                  <StatusChip status={task.status} />
                </ChangeTransition>
              }
            >
              <Text variant="subtitle">{task.ref}</Text>
            </TitleRow>
            <Text variant="bodySmall" color="textSecondary">
              {joinParts(
                showDate && formatDay(task.delivery_date),
                task.driver?.display_name ?? t('task.noDriver'),
                !hasProgress && t('common:counts.stops', { count: task.stop_statuses.length }),
              )}
            </Text>
          </View>
        </View>
        {hasProgress && (
          <TaskProgress
            statuses={task.stop_statuses}
            lastSeenAt={isInProgress ? (lastSeenAt ?? task.last_seen_at) : null}
          />
        )}
      </Touchable>
      {needsDriver && onReassign && (
        <TitleRow
          style={styles.problem}
          trailing={
            <Button
              variant="text"
              label={t('actions.reassign')}
              accessibilityLabel={t('reassign.title', { ref: task.ref })}
              onPress={() => onReassign(task)}
            />
          }
        >
          <Text variant="bodySmall" color="textSecondary" numberOfLines={3} style={styles.reason}>
            {task.decline_reason ? t('quote', { text: task.decline_reason }) : t('task.driverInactive')}
          </Text>
        </TitleRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  heading: { gap: spacing.xs },
  reason: { marginVertical: spacing.sm },
  problem: { marginTop: -spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
