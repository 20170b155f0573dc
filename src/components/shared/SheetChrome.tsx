import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../../theme';

// These replace the library's defaults, which announce themselves in English as sliders that cannot be adjusted.

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    pointerEvents: 'none',
    borderTopWidth: 1,
    borderColor: colors.floatingBorder,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm + 2 },
  indicator: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
}));
