import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Delivery } from '../../store/api';
import { spacing } from '../../theme';
import { ChangeTransition, IconDisc, Text, useIsLargeText, useIsNarrow } from '../shared';
import { getDeliveryIcon, getDeliveryTone } from './deliveryStatus';
import { useDeliverySummary } from './useDeliverySummary';

export function DeliveryHeadline({ delivery }: { delivery: Delivery }): ReactElement {
  const { lead, headline, detail, arrivalTime } = useDeliverySummary(delivery);
  const isNarrow = useIsNarrow();
  const isStacked = useIsLargeText() && arrivalTime !== undefined;
  return (
    <View aria-live="polite" style={isStacked ? styles.column : styles.row}>
      <View style={!isStacked && styles.texts}>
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
        <View style={!isStacked && styles.arrival}>
          <Text variant="title" weight="bold">
            {arrivalTime}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      ) : (
        <ChangeTransition value={delivery.status}>
          <IconDisc icon={getDeliveryIcon(delivery.status)} tone={getDeliveryTone(delivery.status)} size={44} />
        </ChangeTransition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  texts: { flex: 1 },
  arrival: { maxWidth: '45%', alignItems: 'flex-end' },
});
