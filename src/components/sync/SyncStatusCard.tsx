import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import type { OutboxItem } from '../../store/outbox/outboxItem';
import { selectIsOnline } from '../../store/slices/networkSlice';
import { spacing } from '../../theme';
import { Card, IconDisc, Text } from '../shared';

interface SyncStatusCardProps {
  nextItem: OutboxItem;
  pendingCount: number;
}

/** Says how many items are waiting, and why. */
export function SyncStatusCard({ nextItem, pendingCount }: SyncStatusCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const { formatTime } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useAppSelector(selectIsOnline);
  const { lastError, nextRetryAt } = nextItem;
  const onlineTitle = nextRetryAt ? t('waiting') : t('status.sending');
  // The usual text of a server's failure asks the user to try again, but the outbox retries by itself.
  const isServerFailure = (lastError?.status ?? 0) >= 500;
  const reason = isServerFailure ? t('status.serverFailure') : getErrorMessage(lastError);
  const retryMessage = nextRetryAt && `${reason} ${t('status.retryMessage', { time: formatTime(nextRetryAt) })}`;
  const message = isOnline ? retryMessage : t('status.offlineMessage');

  return (
    <Card highlighted style={styles.card}>
      <IconDisc
        icon={isOnline ? 'cloud-sync-outline' : 'cloud-off-outline'}
        tone={isOnline ? 'info' : 'neutral'}
        size={48}
      />
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {isOnline ? onlineTitle : t('offline')}
        </Text>
        <Text variant="label">{t('banner.saved', { count: pendingCount })}</Text>
        {message ? (
          <Text variant="bodySmall" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
