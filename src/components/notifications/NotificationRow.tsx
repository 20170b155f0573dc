import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n';
import type { Notification } from '../../store/api';
import { createThemedStyles, radii, spacing } from '../../theme';
import { IconDisc, Text, Touchable } from '../shared';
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
  const isUnread = notification.read_at === null;
  const time = formatTime(notification.created_at);

  return (
    <Touchable
      aria-label={[isUnread && t('unread'), title, detail, time].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text weight={isUnread ? 'semibold' : 'regular'}>{title}</Text>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {detail}
        </Text>
      </View>
      <View style={styles.meta}>
        <Text variant="caption" color="textSecondary">
          {time}
        </Text>
        {isUnread && <View style={styles.unreadDot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  meta: { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
