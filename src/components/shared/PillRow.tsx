import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

interface PillRowProps {
  /** Wraps onto more lines instead of scrolling. */
  wrap?: boolean;
  children: ReactNode;
}

/** A row of `Pill`s, for a parent with the standard screen padding: a scrolling row extends to the screen's edges. */
export function PillRow({ wrap, children }: PillRowProps): ReactElement {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
