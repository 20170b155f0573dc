import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFinishedCount, getPeriodLength, groupIntoPeriods, type DateRange } from '../../domain/reportPeriods';
import { STOP_OUTCOMES } from '../../domain/stopOutcomes';
import { useFormatters } from '../../i18n';
import type { Report } from '../../store/api';
import { createThemedStyles, radii, spacing, statusTones, useTheme } from '../../theme';
import { Card, Text, Touchable } from '../shared';
import { ChartAxis } from './ChartAxis';
import { useReportFormatters } from './useReportFormatters';

const TITLE_KEYS = { 1: 'chart.byDay', 7: 'chart.byWeek', 28: 'chart.byFourWeeks' } as const;
const BAR_HEIGHT = 120;
/** With more bars than this, a count above each would overlap its neighbours. */
const MAX_LABELLED_BAR_COUNT = 10;

type OutcomeChartProps = { range: DateRange; report: Report };

/** Stacked bars of finished stops. The legend counts the whole range, or the bar that was tapped. */
export function OutcomeChart({ range, report }: OutcomeChartProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const styles = useStyles();
  const { tones } = useTheme();
  const { formatNumber } = useFormatters();
  const { formatRange } = useReportFormatters();
  const [selectedDate, setSelectedDate] = useState<string>();
  const periods = groupIntoPeriods(range, report.days);
  const selectedPeriod = periods.find((period) => period.endDate === selectedDate);
  const maxCount = Math.max(1, ...periods.map(getFinishedCount));
  const hasCountLabels = periods.length <= MAX_LABELLED_BAR_COUNT;

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="subtitle">
          {t(TITLE_KEYS[getPeriodLength(range)])}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatRange(selectedPeriod ?? range)}
        </Text>
      </View>
      <View>
        <View style={styles.plot}>
          {periods.map((period) => (
            <Touchable
              key={period.endDate}
              aria-label={t('chart.barLabel', {
                period: formatRange(period),
                delivered: period.delivered_count,
                partial: period.partial_count,
                failed: period.failed_count,
              })}
              onPress={() => setSelectedDate(period === selectedPeriod ? undefined : period.endDate)}
              style={styles.column}
            >
              {hasCountLabels && getFinishedCount(period) > 0 && (
                <Text variant="caption" weight="semibold" color="textSecondary" maxFontSizeMultiplier={1.2}>
                  {formatNumber(getFinishedCount(period))}
                </Text>
              )}
              <View style={[styles.bar, selectedPeriod && period !== selectedPeriod && styles.dimmed]}>
                {STOP_OUTCOMES.filter((outcome) => period[`${outcome}_count`] > 0).map((outcome) => (
                  <View
                    key={outcome}
                    style={{
                      height: (period[`${outcome}_count`] / maxCount) * BAR_HEIGHT,
                      backgroundColor: tones[statusTones[outcome]].solid,
                    }}
                  />
                ))}
              </View>
            </Touchable>
          ))}
        </View>
        <ChartAxis range={range} periods={periods} />
      </View>
      <View style={styles.legend}>
        {STOP_OUTCOMES.map((outcome) => (
          <View key={outcome} accessible style={styles.legendEntry}>
            <View style={[styles.swatch, { backgroundColor: tones[statusTones[outcome]].solid }]} />
            <Text variant="bodySmall" color="textSecondary">
              {t(`common:status.${outcome}`)}
            </Text>
            <Text variant="label">{formatNumber((selectedPeriod ?? report.totals)[`${outcome}_count`])}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  plot: { flexDirection: 'row', minHeight: BAR_HEIGHT, borderBottomWidth: 1, borderColor: colors.border },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    width: '70%',
    maxWidth: 40,
    flexDirection: 'column-reverse',
    // Adjacent segments have a similar luminance, so colour alone does not separate them.
    gap: 1,
    overflow: 'hidden',
    borderTopStartRadius: spacing.xs,
    borderTopEndRadius: spacing.xs,
  },
  dimmed: { opacity: 0.3 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
}));
