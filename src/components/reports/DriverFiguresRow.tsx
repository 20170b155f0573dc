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

  return (
    <View>
      <ListRow
        title={name}
        subtitle={t('drivers.deliveredOf', { delivered: figures.delivered_count, finished: finishedCount })}
        leading={<Avatar name={name} />}
        trailing={<Text variant="title">{formatRate(figures.delivered_rate)}</Text>}
      />
      {finishedCount > 0 && (
        <View style={styles.details}>
          <ProgressBar ratio={figures.delivered_rate ?? 0} accessibilityLabel={t('rates.delivered')} />
          <Text variant="caption" color="textSecondary">
            {t('drivers.details', {
              firstAttempt: formatRate(figures.first_attempt_rate),
              onTime: formatRate(figures.on_time_rate),
              onSite: formatOnSiteTime(figures.median_on_site_seconds),
            })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingBottom: spacing.md },
});
