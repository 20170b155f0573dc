import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STOP_OUTCOMES } from '../../../domain/stopOutcomes';
import type { TaskSummary } from '../../../store/api';
import { Card, joinParts, StatusChip, StopProgressBar, Text, TitleRow } from '../../shared';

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
      <TitleRow trailing={<StatusChip status={task.status} />}>
        <Text variant="subtitle">{task.ref}</Text>
      </TitleRow>
      {task.status === 'completed' && <StopProgressBar statuses={statuses} />}
      <Text variant="bodySmall" color="textSecondary">
        {joinParts(t('common:counts.stops', { count: statuses.length }), ...outcomeTexts)}
      </Text>
    </Card>
  );
}
