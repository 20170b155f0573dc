import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerDialog } from '../../components/pickers/PickerDialog';
import { dayjs, getDeviceLanguage } from '../../i18n';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../device';

type Mode = DateTimePickerProps['mode'];

/** The pickers work in the phone's zone. Noon, and a day with no clock change, exist in every zone. */
function parseValue(mode: Mode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toDate();
}

function formatValue(mode: Mode, date: Date): string {
  return dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm');
}

function getDateLimits({ minimumDate, maximumDate }: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

/** The library's component reopens the dialog, losing the selection, whenever its parent renders. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, value, onConfirm, onDismiss } = props;
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatValue(mode, date)));
  const dismissDialog = useEffectEvent(() => onDismiss());
  const getOptions = useEffectEvent(() => ({ value: parseValue(mode, value), ...getDateLimits(props) }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onDismiss } = props;
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => parseValue(mode, value));

  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(formatValue(mode, date))} onDismiss={onDismiss}>
      <DateTimePicker
        {...getDateLimits(props)}
        testID="ios-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        // A `locale` would override the phone's clock setting and first weekday.
        locale={i18n.language === getDeviceLanguage() ? undefined : i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
      />
    </PickerDialog>
  );
}
