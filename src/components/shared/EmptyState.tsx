import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface EmptyStateProps {
  icon: IconName;
  /** A small amber badge on the illustration. */
  badgeIcon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  badgeIcon,
  tone = 'primary',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <IconDisc icon={icon} tone={tone} size={isNarrow ? 88 : 128} />
        {badgeIcon && (
          <View style={[styles.badge, isNarrow && styles.smallBadge]}>
            <Icon name={badgeIcon} color={colors.onSecondary} />
          </View>
        )}
      </View>
      <Text role="heading" variant="title" weight="bold" centered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" centered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  illustration: { alignSelf: 'center', marginBottom: spacing.xs },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    end: 0,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.secondary,
  },
  smallBadge: { top: 0, padding: spacing.xs },
  actions: { gap: spacing.md, marginTop: spacing.md },
}));
