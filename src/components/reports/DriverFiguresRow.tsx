import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFinishedCount } from '../../domain/reportPeriods';
import type { DriverFigures } from '../../store/api';
import { spacing } from '../../theme';
import { Avatar, ListRow, ProgressBar, Text } from '../shared';
import { useReportFormatters } from './useReportFormatters';

export function DriverFiguresRow({ figures }: { figures: DriverFigures }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatOnSiteTime, formatRate } = useReportFormatters();
  const finishedCount = getFinishedCount(figures);
  const name = figures.driver.display_name;
  const avatar = <Avatar name={name} />;

  if (finishedCount === 0)
    return <ListRow title={name} subtitle={t('drivers.open', { count: figures.open_count })} leading={avatar} />;

  const details = [
    { label: t('rates.firstAttempt'), value: formatRate(figures.first_attempt_rate) },
    { label: t('rates.onTime'), value: formatRate(figures.on_time_rate) },
    { label: t('summary.onSite'), value: formatOnSiteTime(figures.median_on_site_seconds) },
  ];
  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        subtitle={t('drivers.deliveredOf', { delivered: figures.delivered_count, finished: finishedCount })}
        leading={avatar}
      />
      <View style={styles.rate}>
        <View style={styles.fill}>
          <ProgressBar ratio={figures.delivered_rate ?? 0} accessibilityLabel={t('rates.delivered')} />
        </View>
        <Text variant="subtitle">{formatRate(figures.delivered_rate)}</Text>
      </View>
      <View style={styles.details}>
        {details.map(({ label, value }) => (
          <View key={label} accessible style={styles.detail}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  rate: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.xs },
  details: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  detail: { flex: 1, justifyContent: 'space-between' },
  fill: { flex: 1 },
});
