import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  /** Draws the accent stripe that marks the active card. */
  highlighted?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ highlighted, onPress, accessibilityLabel, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, highlighted && styles.highlighted, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  highlighted: { borderStartWidth: 4, borderStartColor: colors.accent },
}));
