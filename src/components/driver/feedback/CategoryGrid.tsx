import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { FeedbackCategory } from '../../../store/api';
import { createThemedStyles, radii, shadows, spacing, useTheme } from '../../../theme';
import { Icon, Text, Touchable, type IconName } from '../../shared';

const CATEGORIES: { category: FeedbackCategory; icon: IconName }[] = [
  { category: 'recipient_absent', icon: 'account-off-outline' },
  { category: 'address_wrong', icon: 'map-marker-off-outline' },
  { category: 'refused', icon: 'hand-back-right-outline' },
  { category: 'damaged', icon: 'package-variant-closed-remove' },
  { category: 'partial', icon: 'circle-half-full' },
  { category: 'other', icon: 'dots-horizontal' },
];

/** The narrowest tile, at a font scale of 1. Larger text gets two columns, and never one. */
const MIN_TILE_WIDTH = 88;
const MAX_TILE_SCALE = 1.5;

interface CategoryGridProps {
  value: FeedbackCategory | null;
  onChange: (category: FeedbackCategory) => void;
}

export function CategoryGrid({ value, onChange }: CategoryGridProps): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TILE_SCALE);

  return (
    <View role="radiogroup" aria-label={t('feedback.category')} style={styles.grid}>
      {CATEGORIES.map(({ category, icon }) => {
        const isSelected = category === value;
        const color = isSelected ? 'onPrimaryContainer' : 'text';
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[styles.tile, { minWidth }, isSelected && styles.selected]}
          >
            <Icon name={icon} size={24} color={colors[color]} />
            <Text variant="caption" weight="semibold" color={color} centered>
              {t(`common:feedbackCategory.${category}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 76,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: 14,
    paddingBottom: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.md,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
