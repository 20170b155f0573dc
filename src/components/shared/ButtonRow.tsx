import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { CompactButtonContext } from './Button';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrow } from './useIsNarrow';

/** Lays out buttons at equal widths, and stacks them when the font scale is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  return (
    <CompactButtonContext value={isNarrow && !isLargeText}>
      <View style={isLargeText ? styles.column : styles.row}>
        {Children.map(children, (child) => child && <View style={!isLargeText && styles.cell}>{child}</View>)}
      </View>
    </CompactButtonContext>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
