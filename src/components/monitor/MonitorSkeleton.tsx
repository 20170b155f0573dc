import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { FocusedStatusBar, MapButton, Skeleton } from '../shared';
import { SHEET_HEIGHT_RATIO } from './MonitorMap';

const ROW_COUNT = 4;

/** The monitor's layout while its task loads. */
export function MonitorSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <FocusedStatusBar />
      <MapButton icon="arrow-left" label={t('actions.back')} onPress={navigation.goBack} style={styles.back} />
      <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.sheet}>
        <Skeleton width="40%" height={24} />
        <Skeleton width="65%" />
        <Skeleton height={sizes.touchTarget} radius={radii.md} />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={36} height={36} radius={radii.pill} />
            <View style={styles.lines}>
              <Skeleton width="50%" height={16} />
              <Skeleton width="80%" />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.surfaceVariant },
  back: { alignSelf: 'flex-start', marginStart: spacing.lg },
  sheet: {
    height: `${SHEET_HEIGHT_RATIO * 100}%`,
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
}));
