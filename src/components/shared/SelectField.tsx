import { useState, type ReactElement } from 'react';

import { FieldButton, type FieldButtonProps } from './FieldButton';
import { PickerSheet, type PickerOption } from './PickerSheet';

interface SelectFieldProps<Value extends string> extends Omit<FieldButtonProps, 'valueText' | 'onPress'> {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  emptyMessage?: string;
}

/** A field that picks one of `options` in a sheet, with a search field when they are many. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  emptyMessage,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        emptyMessage={emptyMessage}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
