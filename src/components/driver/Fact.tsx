import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, Text, type IconName } from '../shared';

interface FactProps {
  icon: IconName;
  text: string;
  isEmphasized?: boolean;
}

/** One short line of a card, after its icon. */
export function Fact({ icon, text, isEmphasized = false }: FactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} />
      <Text
        variant={isEmphasized ? 'label' : 'bodySmall'}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

export function FactRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2, flexShrink: 1 },
  text: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
