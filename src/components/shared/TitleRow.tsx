import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';
import { useIsLargeText } from './useIsLargeText';

interface TitleRowProps {
  /** A chip, a time or a text button. */
  trailing?: ReactNode;
  /** Aligns `trailing` with the first line of `children` instead of their middle. */
  alignTop?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts `trailing` beside its children, or under them when the font scale is large. */
export function TitleRow({ trailing, alignTop, style, children }: TitleRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[isLargeText ? styles.column : [styles.row, !alignTop && styles.centered], style]}>
      <View style={!isLargeText && styles.fill}>{children}</View>
      {trailing ? <View style={isLargeText && styles.stacked}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  centered: { alignItems: 'center' },
  column: { flexDirection: 'column', gap: spacing.xs },
  fill: { flex: 1 },
  stacked: { alignSelf: 'flex-start', maxWidth: '100%' },
});
