import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { BareInput } from './BareInput';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shows the length against `maxLength`. */
  showCounter?: boolean;
  /** An `IconButton` or a unit, inside the outline. */
  trailing?: ReactNode;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function TextField({
  label,
  error,
  hint,
  showCounter,
  trailing,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }), []);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput}>
      <FieldFrame
        label={label}
        error={error}
        hint={hint}
        isFocused={isFocused}
        isDisabled={inputProps.readOnly}
        trailing={trailing}
      >
        <BareInput
          aria-label={label}
          {...inputProps}
          ref={inputRef}
          style={[inputProps.multiline && styles.multiline, inputProps.style]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {showCounter && (
          <Text variant="caption" color="textSecondary" style={styles.counter}>
            {`${inputProps.value?.length ?? 0} / ${inputProps.maxLength}`}
          </Text>
        )}
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 56, textAlignVertical: 'top' },
  counter: { alignSelf: 'flex-end' },
});
