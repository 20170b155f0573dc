import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { CompactButtonContext } from './Button';
import { useIsNarrow } from './useIsNarrow';

/** The window width, in units of unscaled text, under which two labels no longer fit side by side. */
const MIN_ROW_WIDTH = 280;

/** Lays out buttons at equal widths, and stacks them when the font scale is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  if (width / fontScale < MIN_ROW_WIDTH) return <View style={styles.column}>{children}</View>;
  return (
    <CompactButtonContext value={isNarrow}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
      </View>
    </CompactButtonContext>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
