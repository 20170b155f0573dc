import type { ReactElement } from 'react';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const FAB_HEIGHT = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FAB_CLEARANCE = FAB_HEIGHT + 2 * spacing.lg;

interface FabProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** The floating action button. It positions itself in the bottom corner of its parent. */
export function Fab({ label, icon = 'plus', onPress }: FabProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.fab, { bottom: spacing.lg + bottomInset }]}>
      <Icon name={icon} color={colors.onSecondary} />
      <Text variant="subtitle" color="onSecondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    end: spacing.lg,
    minHeight: FAB_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    borderRadius: radii.lg,
    backgroundColor: colors.secondary,
    boxShadow: shadows.floating,
  },
}));
