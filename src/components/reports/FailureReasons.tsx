import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n';
import type { FailureReason } from '../../store/api';
import { spacing } from '../../theme';
import { Card, ProgressBar, Text } from '../shared';

export function FailureReasons({ reasons }: { reasons: readonly FailureReason[] }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { formatNumber } = useFormatters();
  const totalCount = reasons.reduce((total, reason) => total + reason.stop_count, 0);

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subtitle">
        {t('reasons.title')}
      </Text>
      {reasons.map(({ category, stop_count }) => {
        const label = category ? t(`common:feedbackCategory.${category}`) : t('reasons.notAttempted');
        return (
          <View key={label} style={styles.reason}>
            <View style={styles.labels}>
              <Text variant="bodySmall">{label}</Text>
              <Text variant="label">{formatNumber(stop_count)}</Text>
            </View>
            <ProgressBar ratio={stop_count / totalCount} tone="danger" accessibilityLabel={label} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  reason: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
