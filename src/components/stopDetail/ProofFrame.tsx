import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';

/** The outlined card of one receipt or one issue report. */
export function ProofFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderRadius: radii.md, borderColor: colors.border },
}));
