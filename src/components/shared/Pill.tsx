import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  /** `radio` for one filter among several, `checkbox` for a multiple choice. */
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  count?: number;
  icon?: IconName;
  /** `menu-down` for a pill that opens a picker, `close` for one that removes its value. */
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  selected = false,
  count,
  icon,
  trailingIcon,
  accessibilityLabel,
}: PillProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const foreground = selected ? 'onPrimary' : 'text';
  const leadingIcon = role === 'checkbox' && selected ? 'check' : icon;
  const text = count === undefined ? label : `${label} ${count}`;

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? text}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color={colors[foreground]} />}
        <Text variant="label" weight="medium" color={foreground} numberOfLines={1}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={colors[foreground]} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center', paddingVertical: spacing.xs },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
