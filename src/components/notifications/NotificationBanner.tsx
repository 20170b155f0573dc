import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePushMessages } from '../../hooks/usePushMessages';
import { useMember } from '../../hooks/useSession';
import type { Notification } from '../../store/api';
import { createThemedStyles, durations, radii, shadows, spacing } from '../../theme';
import { IconButton, IconDisc, Text, Touchable } from '../shared';
import { useNotificationContent } from './useNotificationContent';
import { useOpenNotification } from './useOpenNotification';

const BANNER_DURATION_MS = 6000;

function BannerCard({ notification, onClose }: { notification: Notification; onClose: () => void }): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openNotification = useOpenNotification();
  const { icon, tone, title, detail } = useNotificationContent(notification);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      entering={FadeInUp.duration(durations.move)}
      exiting={FadeOutUp.duration(durations.fade)}
      role="alert"
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable
        style={styles.body}
        onPress={() => {
          onClose();
          openNotification(notification);
        }}
      >
        <IconDisc icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t('dismiss')} onPress={onClose} />
    </Animated.View>
  );
}

/** Shows the newest pushed notification over the signed-in screens, unless the member has turned banners off. */
export function NotificationBanner(): ReactElement | null {
  const { push_enabled: isEnabled } = useMember();
  const [notification, setNotification] = useState<Notification | null>(null);

  usePushMessages((message) => {
    if (isEnabled) setNotification(message);
  });

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  return notification && <BannerCard notification={notification} onClose={() => setNotification(null)} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    position: 'absolute',
    start: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.surfaceFloating,
    boxShadow: shadows.floating,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
  },
  texts: { flex: 1 },
}));
