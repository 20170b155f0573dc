import { useRef, type ReactElement } from 'react';

import { PickerDialog } from '../../src/components/pickers/PickerDialog';
import type { DateTimePickerProps } from '../../src/services/device';
import { fontFamilies, radii, spacing, useTheme } from '../../src/theme';

export function InputDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <PickerDialog title={title} onConfirm={confirmValue} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={mode}
        required
        data-testid="date-time-input"
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.md,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `20px ${fontFamilies.medium}`,
        }}
      />
    </PickerDialog>
  );
}
