import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import type { Delivery } from '../../store/api';
import { spacing } from '../../theme';
import { splitAddress } from '../driver/splitAddress';
import { joinParts, IconDisc, Text, TitleRow, Touchable } from '../shared';
import { getDeliveryIcon, getDeliveryTone } from './deliveryStatus';
import { DeliveryStatusTag } from './DeliveryStatusTag';
import { describeAttempt, describePackages, type Translate } from './wording';

function describeDelivery(t: Translate, delivery: Delivery, windowText: string | undefined): string {
  const { status, final_attempt: attempt } = delivery;
  const packages = describePackages(t, delivery);
  if (status === 'scheduled') {
    return joinParts(delivery.earlier_attempts.length > 0 ? t('rescheduled') : undefined, packages, windowText);
  }
  const outcome = attempt ? describeAttempt(t, attempt) : undefined;
  const officeLabel = attempt?.is_recorded_by_office ? t('common:recordedByOffice') : undefined;
  return joinParts(status === 'partial' ? (packages ?? outcome) : (outcome ?? packages), officeLabel);
}

export function DeliveryRow({ delivery, onPress }: { delivery: Delivery; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['customer', 'common']);
  const { formatDay, formatTime, formatWindow, getDate, getToday } = useFormatters();
  const { completed_at: completedAt } = delivery;
  const date = completedAt ? getDate(completedAt) : delivery.delivery_date;
  const timeText = completedAt ? formatTime(completedAt) : undefined;
  // A date with its time does not fit beside the tag, so the title has the one that tells the rows apart.
  const hasTimeTitle = timeText !== undefined && date === getToday();
  const description = joinParts(
    !hasTimeTitle && timeText,
    describeDelivery(t, delivery, formatWindow(delivery.window_start, delivery.window_end)),
  );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc icon={getDeliveryIcon(delivery.status)} tone={getDeliveryTone(delivery.status)} />
      <View style={styles.texts}>
        <TitleRow trailing={<DeliveryStatusTag status={delivery.status} />}>
          <Text variant="subtitle">{hasTimeTitle ? timeText : formatDay(date)}</Text>
        </TitleRow>
        {description ? (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {joinParts(delivery.recipient_name, splitAddress(delivery.address).street, delivery.reference)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
