import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import type { DeliveryAttempt } from '../../store/api';
import { spacing } from '../../theme';
import { joinParts, SectionTitle, Timeline, type TimelineItem } from '../shared';
import { DeliveryReceiptCard } from './DeliveryReceiptCard';
import { getDeliveryIcon, getDeliveryTone } from './deliveryStatus';
import { explainIssue } from './wording';

export function EarlierAttempts({ attempts }: { attempts: readonly DeliveryAttempt[] }): ReactElement {
  const { t } = useTranslation(['customer', 'common']);
  const { formatDateTime } = useFormatters();

  function toTimelineItem(attempt: DeliveryAttempt): TimelineItem {
    const status = attempt.outcome === 'delivered' || attempt.outcome === 'partial' ? attempt.outcome : 'failed';
    const officeLabel = attempt.is_recorded_by_office ? t('common:recordedByOffice') : undefined;
    return {
      id: attempt.id,
      icon: getDeliveryIcon(status),
      tone: getDeliveryTone(status),
      title: t(`outcome.${status}`),
      description: joinParts(formatDateTime(attempt.ended_at), explainIssue(t, attempt), officeLabel),
      extra: attempt.receipt && (
        <View style={styles.receipt}>
          <DeliveryReceiptCard receipt={attempt.receipt} />
        </View>
      ),
    };
  }

  return (
    <>
      <SectionTitle title={t('detail.earlierAttempts')} />
      <Timeline items={attempts.map(toTimelineItem).reverse()} />
    </>
  );
}

const styles = StyleSheet.create({ receipt: { marginTop: spacing.sm } });
