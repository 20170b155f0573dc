import { createContext, useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type ThemeColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: keyof ThemeColors;
  background?: keyof ThemeColors;
  border?: keyof ThemeColors;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  outlined: { foreground: 'primary', border: 'border' },
  text: { foreground: 'primary' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerOutlined: { foreground: 'danger', border: 'border' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

function getButtonColors(variant: ButtonVariant, disabled: boolean): ButtonColors {
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  if (!disabled) return enabledColors;
  return { ...enabledColors, foreground: 'textSecondary', background: enabledColors.background && 'surfaceVariant' };
}

/** True where a button has room for its label or its spinner, but not for an icon beside it. */
export const CompactButtonContext = createContext(false);

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = getButtonColors(variant, disabled);
  const isCompact = useContext(CompactButtonContext);
  const isText = variant === 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        isText && styles.textButton,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && !isCompact && icon && <Icon name={icon} color={colors[foreground]} />}
      {!(loading && isCompact) && (
        <Text variant={isText ? 'label' : 'subtitle'} color={foreground} centered>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  textButton: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
});
