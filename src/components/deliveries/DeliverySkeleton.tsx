import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Skeleton } from '../shared';

const STEP_COUNT = 4;

/** Has the shape of the map and its sheet, so that the screen does not change its layout once it has loaded. */
export function DeliverySkeleton({ sheetHeight }: { sheetHeight: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.map}>
      <View style={[styles.sheet, { height: sheetHeight }]}>
        <Skeleton width="40%" />
        <Skeleton width="60%" height={32} />
        <Skeleton height={6} />
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View key={index} style={styles.step}>
            <Skeleton width={32} height={32} radius={radii.pill} />
            <Skeleton width="55%" />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.surfaceVariant },
  sheet: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
}));
