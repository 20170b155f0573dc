import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STOP_OUTCOMES } from '../../../domain/stopOutcomes';
import type { TaskSummary } from '../../../store/api';
import { spacing } from '../../../theme';
import { Card, joinParts, StatusChip, StopProgressBar, Text } from '../../shared';

export function PastTaskCard({ task }: { task: TaskSummary }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const navigation = useNavigation();
  const statuses = task.stop_statuses;
  const outcomeTexts = STOP_OUTCOMES.map((outcome) => {
    const count = statuses.filter((status) => status === outcome).length;
    return count > 0 && t(`history.${outcome}`, { count });
  });

  return (
    <Card onPress={() => navigation.navigate('PastTask', { taskId: task.id })}>
      <View style={styles.heading}>
        <Text variant="subtitle" style={styles.title}>
          {task.ref}
        </Text>
        <StatusChip status={task.status} />
      </View>
      {task.status === 'completed' && <StopProgressBar statuses={statuses} />}
      <Text variant="bodySmall" color="textSecondary">
        {joinParts(t('common:counts.stops', { count: statuses.length }), ...outcomeTexts)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
