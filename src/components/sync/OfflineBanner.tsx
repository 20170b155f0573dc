import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { selectNextItem, selectPendingItems } from '../../store/outbox/selectors';
import { selectSyncIssues } from '../../store/outbox/syncIssues';
import { selectIsOnline } from '../../store/slices/networkSlice';
import { createThemedStyles, sizes, spacing, type Tone, useTheme } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../shared';

interface BannerContent {
  icon: IconName;
  title: string;
  detail: string;
  /** Without one, the banner has the inverse surface's colours. */
  tone?: Tone;
}

function useBannerContent(): BannerContent | undefined {
  const { t } = useTranslation('sync');
  const isOnline = useAppSelector(selectIsOnline);
  const pendingCount = useAppSelector((state) => selectPendingItems(state).length);
  const isRetrying = useAppSelector((state) => Boolean(selectNextItem(state)?.failureCount));
  const issues = useAppSelector(selectSyncIssues);
  const failedCount = issues.filter((issue) => !issue.isSentToOffice).length;
  const savedDetail = t('banner.saved', { count: pendingCount });

  if (!isOnline) {
    const detail = pendingCount > 0 ? savedDetail : t('banner.keepWorking');
    return { icon: 'cloud-off-outline', title: t('offline'), detail };
  }
  if (failedCount > 0) {
    const detail = t('banner.failed', { count: failedCount });
    return { icon: 'alert-circle-outline', title: t('banner.failedTitle'), detail, tone: 'danger' };
  }
  if (isRetrying) return { icon: 'cloud-sync-outline', title: t('waiting'), detail: savedDetail };
  if (issues.length > 0) {
    const detail = t('banner.conflicts', { count: issues.length });
    return { icon: 'office-building-outline', title: t('sentToOffice'), detail, tone: 'warning' };
  }
  return undefined;
}

/** Goes under a driver screen's header. It appears while anything keeps work from syncing, and opens Sync. */
export function OfflineBanner(): ReactElement | null {
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const content = useBannerContent();
  if (!content) return null;

  const { icon, title, detail, tone } = content;
  const color = tone ? tones[tone].foreground : colors.onInverseSurface;
  return (
    <Touchable
      aria-label={`${title} · ${detail}`}
      aria-live="polite"
      onPress={() => navigation.navigate('Sync')}
      style={[styles.banner, tone && { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="label" weight="medium" color="onInverseSurface" tone={tone} style={styles.text}>
        <Text variant="label" weight="bold" color="onInverseSurface" tone={tone}>
          {title}
        </Text>
        {` · ${detail}`}
      </Text>
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  text: { flex: 1 },
}));
