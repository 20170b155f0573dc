import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { isStopCounted } from '../../domain/officeRules';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n';
import type { Position, Task } from '../../store/api';
import { spacing, useTheme } from '../../theme';
import { ChangeTransition, joinParts, StatusChip, StopProgressBar, Text, useIsNarrow } from '../shared';

/** A longer reference does not fit beside the status in the headline size. */
const MAX_HEADLINE_LENGTH = 14;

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
  const isNarrow = useIsNarrow();
  const isInProgress = task.status === 'in_progress';
  const positionText = position ? t('driver.seenInline', { age: formatAge(position.at, now) }) : t('driver.noPosition');

  return (
    <>
      <View>
        <View style={styles.row}>
          <Text
            role="heading"
            variant={isNarrow || task.ref.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {task.ref}
          </Text>
          {isBusy && <ActivityIndicator aria-label={t('common:states.loading')} color={colors.primary} />}
          <ChangeTransition value={task.status}>
            <StatusChip status={task.status} />
          </ChangeTransition>
        </View>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {joinParts(
            task.driver?.display_name,
            !(isInProgress && task.delivery_date === getToday()) && formatDay(task.delivery_date),
            isInProgress && positionText,
          )}
        </Text>
      </View>
      <StopProgressBar statuses={task.stops.filter(isStopCounted).map((stop) => stop.status)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
