import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Skeleton } from '../shared';

/** In the shape of a receipt, its times and its packages. */
export function StopDetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.content}>
      <Skeleton height={172} radius={radii.md} />
      <View style={styles.tiles}>
        <Skeleton width="32%" height={58} radius={radii.md} />
        <Skeleton width="32%" height={58} radius={radii.md} />
        <Skeleton width="32%" height={58} radius={radii.md} />
      </View>
      <Skeleton width="45%" />
      <Skeleton width="70%" />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
