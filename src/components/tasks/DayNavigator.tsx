import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, useFormatters } from '../../i18n';
import { useDevice } from '../../services/device';
import { sizes, spacing, useTheme } from '../../theme';
import { HeaderButton, Icon, joinParts, Text, Touchable, useIsNarrow } from '../shared';

interface DayNavigatorProps {
  date: string;
  onChange: (date: string) => void;
}

export function DayNavigator({ date, onChange }: DayNavigatorProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { colors } = useTheme();
  const { DateTimePicker } = useDevice();
  const { formatDate, formatDay } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const dateText = formatDate(date);
  const label = joinParts(formatDay(date) !== dateText && formatDay(date), dateText);

  return (
    <View style={styles.row}>
      <HeaderButton icon="chevron-left" label={t('list.previousDay')} onPress={() => onChange(addDays(date, -1))} />
      <Touchable
        aria-label={`${t('list.chooseDay')}, ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.day}
      >
        <Text variant={isNarrow ? 'label' : 'subtitle'} color="onHeader" centered maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
        <Icon name="menu-down" color={colors.onHeader} />
      </Touchable>
      <HeaderButton icon="chevron-right" label={t('list.nextDay')} onPress={() => onChange(addDays(date, 1))} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('list.chooseDay')}
          value={date}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onChange(pickedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
  day: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
