import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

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
  const cardStyle = [styles.card, style];
  const content = (
    <>
      {children}
      {highlighted && <View style={[StyleSheet.absoluteFill, styles.stripe]} />}
    </>
  );
  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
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
  // Drawn over the padding, so that the content lines up with that of other cards.
  stripe: { pointerEvents: 'none', borderRadius: radii.md, borderStartWidth: 4, borderStartColor: colors.accent },
}));
