import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isStopCounted } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n';
import type { Position, Task } from '../../store/api';
import { spacing, useTheme } from '../../theme';
import { joinParts, StatusChip, StopProgressBar, Text } from '../shared';

interface MonitorSummaryProps {
  task: Task;
  position: Position | null;
  isBusy: boolean;
}

export function MonitorSummary({ task, position, isBusy }: MonitorSummaryProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { colors } = useTheme();
  const { formatAge, formatDay, getToday } = useFormatters();
  const now = useNow();
  const isInProgress = task.status === 'in_progress';
  const positionText = position ? t('driver.seenInline', { age: formatAge(position.at, now) }) : t('driver.noPosition');

  return (
    <>
      <View style={styles.row}>
        <View style={styles.titles}>
          <Text role="heading" variant="headline" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {task.ref}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {joinParts(
              task.driver?.display_name,
              !(isInProgress && task.delivery_date === getToday()) && formatDay(task.delivery_date),
              isInProgress && positionText,
            )}
          </Text>
        </View>
        {isBusy && <ActivityIndicator aria-label={t('common:states.loading')} color={colors.primary} />}
        <StatusChip status={task.status} />
      </View>
      <StopProgressBar statuses={task.stops.filter(isStopCounted).map((stop) => stop.status)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
