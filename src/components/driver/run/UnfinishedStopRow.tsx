import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n';
import type { DriverStop } from '../../../store/api';
import { spacing, statusTones } from '../../../theme';
import { IconDisc, joinParts, ListRow, Text } from '../../shared';
import { splitAddress } from '../splitAddress';
import { useTravel } from '../useTravel';
import { GoToStopButton } from './GoToStopButton';

const DISC_SIZE = 36;

interface UnfinishedStopRowProps {
  stop: DriverStop;
  canGo: boolean;
  onPress: () => void;
}

export function UnfinishedStopRow({ stop, canGo, onPress }: UnfinishedStopRowProps): ReactElement {
  const { t } = useTranslation('driver');
  const { formatWindow } = useFormatters();
  const travel = useTravel(stop);
  const isRetry = stop.status === 'pending' && stop.attempt_count > 0;
  const details = joinParts(stop.name, formatWindow(stop.window_start, stop.window_end));
  const cautions = joinParts(
    isRetry && t('stop.attemptNumber', { number: stop.attempt_count + 1 }),
    stop.pin_is_approximate && t('stop.approximatePin'),
  );

  return (
    <View>
      <ListRow
        title={splitAddress(stop.address).street}
        subtitle={cautions ? `${details}\n${cautions}` : details}
        leading={<IconDisc text={stop.number} tone={isRetry ? 'warning' : statusTones[stop.status]} size={DISC_SIZE} />}
        trailing={
          travel && (
            <View style={styles.travel}>
              <Text variant="label">{travel.durationText}</Text>
              <Text variant="caption" color="textSecondary">
                {travel.distanceText}
              </Text>
            </View>
          )
        }
        onPress={onPress}
      />
      {canGo && <GoToStopButton key={stop.id} stop={stop} variant="text" style={styles.goButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  travel: { alignItems: 'flex-end' },
  goButton: { alignSelf: 'flex-start', marginStart: DISC_SIZE + spacing.md, marginTop: -spacing.lg },
});
