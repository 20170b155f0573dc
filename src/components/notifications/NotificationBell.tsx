import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListNotificationsQuery } from '../../store/api';
import { HeaderButton } from '../shared';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useListNotificationsQuery({}).data?.unread_count ?? 0;
  return (
    <HeaderButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('bellUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
