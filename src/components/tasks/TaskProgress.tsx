import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isFinishedStatus } from '../../domain/stopOutcomes';
import type { StopStatus } from '../../store/api';
import { spacing } from '../../theme';
import { joinParts, StopProgressBar, Text } from '../shared';
import { LastSeenText } from './LastSeenText';

interface TaskProgressProps {
  statuses: readonly StopStatus[];
  lastSeenAt: string | null;
}

export function TaskProgress({ statuses, lastSeenAt }: TaskProgressProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const failedCount = statuses.filter((status) => status === 'failed').length;
  return (
    <View style={styles.progress}>
      <StopProgressBar statuses={statuses} />
      <View style={styles.captions}>
        <Text variant="bodySmall" color="textSecondary">
          {joinParts(
            t('task.progress', { done: statuses.filter(isFinishedStatus).length, count: statuses.length }),
            failedCount > 0 && t('task.failedStops', { failedCount }),
          )}
        </Text>
        {lastSeenAt && <LastSeenText lastSeenAt={lastSeenAt} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
