import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '../../domain/reportPeriods';
import { dayjs, useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { Text } from '../shared';

const MAX_LABELLED_DAY_COUNT = 10;

/** Names the day of each bar where the bars are few, and otherwise the first and the last date. */
export function ChartAxis({ range, periods }: { range: DateRange; periods: readonly DateRange[] }): ReactElement {
  const { i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const hasDayLabels =
    periods.length <= MAX_LABELLED_DAY_COUNT && periods.every(({ startDate, endDate }) => startDate === endDate);

  return (
    <View aria-hidden style={styles.axis}>
      {hasDayLabels
        ? periods.map(({ endDate }) => (
            <Text
              key={endDate}
              variant="caption"
              color="textSecondary"
              centered
              maxFontSizeMultiplier={1.2}
              style={styles.day}
            >
              {dayjs.utc(endDate).locale(i18n.language).format('dd[\n]D')}
            </Text>
          ))
        : [range.startDate, range.endDate].map((date) => (
            <Text key={date} variant="caption" color="textSecondary">
              {formatDate(date)}
            </Text>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs },
  day: { flex: 1 },
});
