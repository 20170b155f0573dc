import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRangeEndingOn, MAX_REPORT_DAY_COUNT, type DateRange } from '../../domain/reportPeriods';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';
import { DateField } from '../pickers/DateField';
import { SegmentedControl } from '../shared';

const PRESET_DAY_COUNTS = { week: 7, month: 30, quarter: 90 } as const;

type Preset = keyof typeof PRESET_DAY_COUNTS;

const PRESETS = Object.keys(PRESET_DAY_COUNTS) as Preset[];

/** A preset stays relative to today, so it moves on at midnight. */
export type RangeChoice = Preset | DateRange;

export function resolveRange(choice: RangeChoice, today: string): DateRange {
  return typeof choice === 'string' ? getRangeEndingOn(today, PRESET_DAY_COUNTS[choice]) : choice;
}

type RangePickerProps = { choice: RangeChoice; onChange(choice: RangeChoice): void };

export function RangePicker({ choice, onChange }: RangePickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const { getToday } = useFormatters();
  const range = resolveRange(choice, getToday());
  const isCustom = typeof choice !== 'string';

  function changeEndDate(endDate: string): void {
    const earliestStartDate = getRangeEndingOn(endDate, MAX_REPORT_DAY_COUNT).startDate;
    const isStartValid = range.startDate >= earliestStartDate && range.startDate <= endDate;
    onChange(isStartValid ? { ...range, endDate } : getRangeEndingOn(endDate, PRESET_DAY_COUNTS.week));
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('range.label')}
        options={[...PRESETS, 'custom' as const].map((value) => ({ value, label: t(`range.${value}`) }))}
        value={isCustom ? 'custom' : choice}
        onChange={(value) => onChange(value === 'custom' ? range : value)}
      />
      {isCustom && (
        <View style={styles.fields}>
          <View style={styles.field}>
            <DateField
              label={t('range.start')}
              value={range.startDate}
              minimumDate={getRangeEndingOn(range.endDate, MAX_REPORT_DAY_COUNT).startDate}
              maximumDate={range.endDate}
              onChange={(startDate) => onChange({ ...range, startDate })}
            />
          </View>
          <View style={styles.field}>
            <DateField label={t('range.end')} value={range.endDate} onChange={changeEndDate} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexBasis: 200 },
});
