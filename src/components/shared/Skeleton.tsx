import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Card } from './Card';
import { usePulse } from './usePulse';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = radii.sm }: SkeletonProps): ReactElement {
  const styles = useStyles();
  const pulse = usePulse(800);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: 1 - pulse.get() * 0.5 }), [pulse]);
  return <Animated.View style={[styles.block, { width, height, borderRadius: radius }, animatedStyle]} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={36} height={36} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={16} />
            <Skeleton width="80%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.border },
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
