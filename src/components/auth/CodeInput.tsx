import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/accountRules';
import { useIsRtl } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from '../shared';

interface CodeInputProps {
  label: string;
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One box per digit, over a single hidden input, so that paste, autofill and backspace work as in any field. */
export function CodeInput({ label, code, onChange, isInvalid }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const isRtl = useIsRtl();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={[styles.boxes, isRtl && styles.reversed]}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isFocused && index === cursorIndex && styles.current, isInvalid && styles.invalid]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  // Digits read left to right in Arabic too.
  reversed: { flexDirection: 'row-reverse' },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.inputBorder,
  },
  current: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
