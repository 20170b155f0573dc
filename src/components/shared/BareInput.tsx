import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useIsRtl } from '../../i18n';
import { createThemedStyles, maxFontScales, typography, useTheme } from '../../theme';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. Its parent draws the focus indicator. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const isRtl = useIsRtl();
  return (
    <TextInput
      maxFontSizeMultiplier={maxFontScales.body}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, isRtl && styles.rtl, isRtl && !inputProps.value && styles.rtlPlaceholder, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: typography.body.lineHeight,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  // Unlike Text, TextInput does not follow the layout direction.
  rtl: { textAlign: 'right' },
  // A value takes the direction of its own letters, but a placeholder is in the app's language.
  rtlPlaceholder: { writingDirection: 'rtl' },
}));
