import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { Button, Icon, Text, Touchable, useIsNarrow, type IconName } from '../../shared';

/** The narrowest tile, at a font scale of 1. Larger text gets fewer columns. */
const MIN_TILE_WIDTH = 76;

interface ReceiptChoice {
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Keeps the modes on one row: as buttons where their labels fit, and otherwise as tiles with the icon on top. */
export function ReceiptModeButtons({ choices }: { choices: ReceiptChoice[] }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const maxButtonCount = useIsNarrow() ? 1 : 2;

  function renderTile({ label, icon, onPress }: ReceiptChoice): ReactElement {
    return (
      <Touchable key={label} aria-label={label} onPress={onPress} style={[styles.tile, { minWidth }]}>
        <Icon name={icon} size={24} color={colors.onPrimaryContainer} />
        <Text variant="label" color="onPrimaryContainer" centered>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {choices.length > maxButtonCount
        ? choices.map(renderTile)
        : choices.map((choice) => <Button key={choice.label} {...choice} variant="tonal" style={styles.button} />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.lg },
  button: { flexGrow: 1, minWidth: '45%' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
}));
