import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

interface StatTileProps {
  label: string;
  value: string;
  /** Smaller text after the value, such as "/ 64". */
  suffix?: string;
  /** Uses the colours of `ScreenHeader`, with the value above the label. */
  onHeader?: boolean;
}

export function StatTile({ label, value, suffix, onHeader }: StatTileProps): ReactElement {
  const styles = useStyles();
  // In a narrow window, "100%" in the headline size overflows one of three tiles.
  const isHeadline = !useIsNarrow() && onHeader;
  const valueColor = onHeader ? 'onHeader' : 'text';
  return (
    <View accessible style={[styles.tile, onHeader && styles.headerTile]}>
      <Text variant="caption" color={onHeader ? 'onHeader' : 'textSecondary'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      <Text variant={isHeadline ? 'headline' : 'title'} weight="bold" color={valueColor} maxFontSizeMultiplier={1.4}>
        {value}
        {suffix ? <Text variant="caption" weight="semibold" color={valueColor}>{` ${suffix}`}</Text> : null}
      </Text>
    </View>
  );
}

export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
  headerTile: { flexDirection: 'column-reverse', justifyContent: 'flex-end', backgroundColor: colors.headerTile },
}));
