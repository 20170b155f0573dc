import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n';
import type { Notification } from '../../store/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconDisc, Text, Touchable, useIsLargeText } from '../shared';
import { useNotificationContent } from './useNotificationContent';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const { icon, tone, title, detail } = useNotificationContent(notification);
  // Large text beside the icon has no room for a long name.
  const isLargeText = useIsLargeText();
  const isUnread = notification.read_at === null;
  const time = formatTime(notification.created_at);

  return (
    <Touchable
      aria-label={[isUnread && t('unread'), title, detail, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {!isLargeText && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="label" weight={isUnread ? 'semibold' : 'regular'}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {detail}
        </Text>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
      </View>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  // A read row keeps the dot's space, so that its text does not rewrap.
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
}));
