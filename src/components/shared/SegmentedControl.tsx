import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isColumn = useIsLargeText() && options.length > 2;
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, !isColumn && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isColumn ? styles.stackedSegment : styles.fill, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceVariant,
  },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  stackedSegment: { minHeight: sizes.touchTarget },
  segment: { justifyContent: 'center', padding: spacing.xs, borderRadius: radii.sm },
  selected: { backgroundColor: colors.surfaceSelected, boxShadow: shadows.card },
}));
