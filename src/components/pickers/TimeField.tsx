import { useState, type ReactElement } from 'react';

import { useFormatters } from '../../i18n';
import { useDevice } from '../../services/device';
import { FieldButton } from '../shared';

type TimeFieldProps = {
  label: string;
  placeholder: string;
  /** `HH:mm`. */
  value: string | null;
  /** Where the picker starts while there is no `value`. */
  initialTime: string;
  onChange(time: string): void;
  error?: string;
};

export function TimeField({ value, initialTime, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const { formatClockTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="clock-outline"
        valueText={value ? formatClockTime(value) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          value={value ?? initialTime}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
