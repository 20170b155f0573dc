import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Delivery } from '../../store/api';
import { spacing } from '../../theme';
import { joinParts, Card, Tag, Text, useIsLargeText } from '../shared';
import { DeliveryProgress } from './DeliveryProgress';
import { DeliveryStatusTag } from './DeliveryStatusTag';
import { useDeliverySummary } from './useDeliverySummary';
import { describePackages } from './wording';

/** A delivery that is expected today. */
export function DeliveryCard({ delivery, onPress }: { delivery: Delivery; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['customer', 'common']);
  const { lead, headline, detail, arrivalTime, isDelayed } = useDeliverySummary(delivery);
  const isLargeText = useIsLargeText();
  const contents = joinParts(describePackages(t, delivery), delivery.recipient_name);
  return (
    <Card highlighted={delivery.status !== 'scheduled'} onPress={onPress}>
      <View style={isLargeText ? styles.stackedTop : styles.top}>
        {isDelayed ? (
          <Tag label={t('summary.delayed')} tone="warning" icon="clock-alert-outline" />
        ) : (
          <DeliveryStatusTag status={delivery.status} showIcon />
        )}
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {delivery.reference}
        </Text>
      </View>
      <View style={styles.summary}>
        <Text variant="bodySmall" color="textSecondary">
          {arrivalTime ? t('summary.arrivingAbout') : lead}
        </Text>
        <Text variant={arrivalTime ? 'display' : 'headline'}>{arrivalTime ?? headline}</Text>
        {detail && !arrivalTime ? (
          <Text variant="bodySmall" weight="medium">
            {detail}
          </Text>
        ) : null}
      </View>
      <DeliveryProgress status={delivery.status} />
      <View>
        <Text variant="bodySmall" weight="medium" numberOfLines={1}>
          {delivery.address}
        </Text>
        {contents ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {contents}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  stackedTop: { alignItems: 'flex-start', gap: spacing.xs },
  summary: { marginVertical: spacing.xs },
});
