import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { STOP_OUTCOMES } from '../../../domain/stopOutcomes';
import { dayjs, useFormatters } from '../../../i18n';
import type { DriverTask } from '../../../store/api';
import { spacing } from '../../../theme';
import { Card, IconDisc, joinParts, StatTile, StatTileRow, Text } from '../../shared';

export function CompletionCard({ task }: { task: DriverTask }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { formatTime, formatDuration, formatNumber } = useFormatters();
  const { started_at: start, completed_at: end } = task;
  const statuses = task.stops.map((stop) => stop.status);

  return (
    <Card>
      <View style={styles.heading}>
        <Animated.View entering={ZoomIn}>
          <IconDisc icon="check-all" tone="success" size={72} />
        </Animated.View>
        <Text role="heading" variant="headline" centered>
          {t('summary.title')}
        </Text>
        {start && end && (
          <Text color="textSecondary" centered>
            {joinParts(
              t('common:time.window', { start: formatTime(start), end: formatTime(end) }),
              formatDuration(dayjs(end).diff(start, 'second')),
            )}
          </Text>
        )}
      </View>
      <StatTileRow>
        {STOP_OUTCOMES.map((outcome) => (
          <StatTile
            key={outcome}
            label={t(`common:status.${outcome}`)}
            value={formatNumber(statuses.filter((status) => status === outcome).length)}
          />
        ))}
      </StatTileRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
