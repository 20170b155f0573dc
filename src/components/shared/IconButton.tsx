import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, shadows, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: string;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  badgeCount = 0,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" color="onSecondary" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** An icon button on the coloured `ScreenHeader`. */
export function HeaderButton(props: Omit<IconButtonProps, 'color'>): ReactElement {
  const { colors } = useTheme();
  return <IconButton {...props} color={colors.onHeader} />;
}

/** A round icon button that floats over a map. */
export function MapButton({ style, ...props }: Omit<IconButtonProps, 'color'>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return <IconButton {...props} color={colors.text} style={[styles.floating, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  // A shadow does not show on a dark map.
  floating: {
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceFloating,
    boxShadow: shadows.floating,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    end: spacing.xs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.secondary,
  },
}));
