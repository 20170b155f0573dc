import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Delivery } from '../../store/api';
import { spacing } from '../../theme';
import { IconDisc, Text } from '../shared';
import { getDeliveryIcon, getDeliveryTone } from './deliveryStatus';
import { useDeliverySummary } from './useDeliverySummary';

const NARROW_WIDTH = 360;

export function DeliveryHeadline({ delivery }: { delivery: Delivery }): ReactElement {
  const { lead, headline, detail, arrivalTime } = useDeliverySummary(delivery);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View aria-live="polite" style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodySmall" color="textSecondary">
          {lead}
        </Text>
        <Text role="heading" variant={isNarrow ? 'headline' : 'display'} maxFontSizeMultiplier={1.4}>
          {headline}
        </Text>
        {detail && !arrivalTime ? (
          <Text variant="bodySmall" weight="medium">
            {detail}
          </Text>
        ) : null}
      </View>
      {arrivalTime ? (
        <View style={styles.arrival}>
          <Text variant="title" weight="bold">
            {arrivalTime}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      ) : (
        <IconDisc icon={getDeliveryIcon(delivery.status)} tone={getDeliveryTone(delivery.status)} size={44} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  arrival: { maxWidth: '45%', alignItems: 'flex-end' },
});
