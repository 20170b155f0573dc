import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, spacing } from '../../theme';
import { ButtonRow } from './ButtonRow';
import { ErrorNotice } from './ErrorNotice';
import { Text } from './Text';

interface ActionBarProps {
  /** Says why the main button is disabled. */
  hint?: string;
  /** A failed save, shown where the user pressed, however far the form has scrolled. */
  error?: unknown;
  /** One or two buttons. */
  children: ReactNode;
}

/** The bar that keeps a screen's main action within thumb reach. */
export function ActionBar({ hint, error, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      <ErrorNotice error={error} />
      {hint ? (
        <Text aria-live="polite" variant="caption" color="textSecondary" centered>
          {hint}
        </Text>
      ) : null}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
