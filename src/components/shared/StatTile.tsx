import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Text } from './Text';
import { useIsNarrow } from './useIsNarrow';

/** Above it, "100%" wraps in one of three tiles at 320 dp. */
const MAX_FONT_SCALE = 1.3;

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
  const isNarrow = useIsNarrow();
  const regularVariant = onHeader ? 'headline' : 'title';
  // In a narrow window, "100%" or "12:54 PM" in the regular size overflows one of three tiles.
  const narrowVariant = onHeader ? 'title' : 'subtitle';
  const valueColor = onHeader ? 'onHeader' : 'text';
  return (
    <View accessible style={[styles.tile, isNarrow && styles.narrowTile, onHeader && styles.headerTile]}>
      <Text variant="caption" color={onHeader ? 'onHeader' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text
        variant={isNarrow ? narrowVariant : regularVariant}
        weight="bold"
        color={valueColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value}
        {suffix ? (
          <Text
            variant="caption"
            weight="semibold"
            color={valueColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >{` ${suffix}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}

export function StatTileRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    // As wide as its value, so that a time never wraps. A tile that does not fit moves to the next line.
    flexGrow: 1,
    minWidth: '26%',
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
  narrowTile: { paddingHorizontal: spacing.sm + 2 },
  headerTile: {
    flexBasis: 0,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    backgroundColor: colors.headerTile,
  },
}));
