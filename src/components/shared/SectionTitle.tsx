import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsRtl } from '../../i18n';
import { spacing } from '../../theme';
import { Text } from './Text';
import { TitleRow } from './TitleRow';
import { useIsLargeText } from './useIsLargeText';

interface SectionTitleProps {
  title: string;
  /** A text button at the end of the line. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, action, style }: SectionTitleProps): ReactElement {
  const isRtl = useIsRtl();
  const isLargeText = useIsLargeText();
  return (
    <TitleRow
      trailing={action && <View style={!isLargeText && styles.action}>{action}</View>}
      style={[styles.row, style]}
    >
      <Text role="heading" variant="caption" weight="semibold" color="textSecondary" style={!isRtl && styles.capitals}>
        {title}
      </Text>
    </TitleRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 20 },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.5 },
  // The button keeps its full touch target without making the line taller.
  action: { marginVertical: -spacing.md },
});
