import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isStopActive } from '../../../domain/driverTasks';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n';
import type { DriverStop } from '../../../store/api';
import { spacing } from '../../../theme';
import { Card, Icon, StatusChip, Tag, Text, Touchable, useIsNarrow } from '../../shared';
import { StopHeading } from '../StopHeading';
import { StopNotices } from '../StopNotices';
import { useTravel } from '../useTravel';
import { StopTravelFacts } from './StopTravelFacts';

function ArrivalEstimate({ stop }: { stop: DriverStop }): ReactElement | null {
  const { t } = useTranslation('driver');
  const { formatTime } = useFormatters();
  const travel = useTravel(stop);
  const now = useNow();
  if (!travel) return null;
  return <Text variant="label">{t('run.eta', { time: formatTime(now + travel.drivingSeconds * 1000) })}</Text>;
}

interface StopCardProps {
  stop: DriverStop;
  onOpen: () => void;
  /** The stop's buttons. */
  children: ReactNode;
}

/** The large card at the top of a run: the active stop, or the one offered next. */
export function StopCard({ stop, onOpen, children }: StopCardProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const isActive = isStopActive(stop);
  const isNarrow = useIsNarrow();

  return (
    <Card highlighted={isActive}>
      <View style={[styles.row, styles.statusRow]}>
        {isActive ? (
          <StatusChip status={stop.status} showIcon={!isNarrow} />
        ) : (
          <Tag label={t('run.upNext')} tone="primary" />
        )}
        <Text variant="label" color="textSecondary" style={styles.number}>
          {t('common:stopNumber', { number: stop.number })}
        </Text>
        {stop.status === 'underway' && <ArrivalEstimate stop={stop} />}
      </View>
      <Touchable onPress={onOpen} style={styles.row}>
        <StopHeading stop={stop} />
        <Icon name="chevron-right" size={24} />
      </Touchable>
      <StopTravelFacts stop={stop} />
      <StopNotices stop={stop} />
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  number: { flexGrow: 1 },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
