import { useState, type ReactElement } from 'react';

import { useFormatters } from '../../i18n';
import { useDevice } from '../../services/device';
import { FieldButton, joinParts } from '../shared';

type DateFieldProps = {
  label: string;
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(date: string): void;
  minimumDate?: string;
  maximumDate?: string;
  error?: string;
  hint?: string;
  disabled?: boolean;
};

export function DateField({ value, onChange, minimumDate, maximumDate, ...fieldProps }: DateFieldProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const { formatDate, formatDay, getToday } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? joinParts(...new Set([formatDay(value), formatDate(value)])) : undefined;

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="calendar-blank-outline"
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={value ?? getToday()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
