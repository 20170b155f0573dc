import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, Skeleton } from '../shared';

const BAR_HEIGHTS = [72, 104, 88, 136, 112, 56, 96];

/** The shape of `OutcomeChart` while its report loads. */
export function ChartSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width="40%" height={16} />
      <Skeleton width="55%" height={12} />
      <View style={styles.plot}>
        {BAR_HEIGHTS.map((height) => (
          <Skeleton key={height} width="10%" height={height} radius={spacing.xs} />
        ))}
      </View>
      <Skeleton width="70%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  plot: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-around', marginVertical: spacing.lg },
});
