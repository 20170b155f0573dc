import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationRow } from '../../components/notifications/NotificationRow';
import { useOpenNotification } from '../../components/notifications/useOpenNotification';
import {
  EmptyState,
  HeaderButton,
  ListCardItem,
  OfflineNotice,
  PagedList,
  Screen,
  ScreenHeader,
  SectionTitle,
  useToast,
} from '../../components/shared';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useMember } from '../../hooks/useSession';
import { useFormatters } from '../../i18n';
import { api, useMarkNotificationsReadMutation, type Notification } from '../../store/api';
import { spacing } from '../../theme';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const { getDate, formatDay } = useFormatters();
  const { role } = useMember();
  const { showError } = useToast();
  const openNotification = useOpenNotification();
  const [markRead, { isLoading: isMarking }] = useMarkNotificationsReadMutation();
  const notifications = usePagedQuery(api.endpoints.listNotifications, {});
  const unreadCount = notifications.firstPage?.unread_count ?? 0;

  function markAllRead(): void {
    markRead({ notificationSelection: {} }).unwrap().catch(showError);
  }

  function getDateAt(index: number): string | undefined {
    const notification = notifications.items[index];
    return notification && getDate(notification.created_at);
  }

  function renderNotification({ item, index }: ListRenderItemInfo<Notification>): ReactElement {
    const date = getDate(item.created_at);
    const isFirstOfDay = getDateAt(index - 1) !== date;
    return (
      <View>
        {isFirstOfDay && <SectionTitle title={formatDay(date)} style={[styles.day, index > 0 && styles.laterDay]} />}
        <ListCardItem isFirst={isFirstOfDay} isLast={getDateAt(index + 1) !== date}>
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        </ListCardItem>
      </View>
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : undefined}
          actions={
            unreadCount > 0 && (
              <HeaderButton icon="check-all" label={t('markAllRead')} disabled={isMarking} onPress={markAllRead} />
            )
          }
        />
      }
    >
      <OfflineNotice style={styles.offline} />
      <PagedList
        list={notifications}
        spaced={false}
        keyExtractor={({ id }) => String(id)}
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('empty.title')}
            message={t(`empty.${role === 'admin' ? 'dispatcher' : role}`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  offline: { marginHorizontal: spacing.lg, marginTop: spacing.lg },
  day: { marginBottom: spacing.sm },
  laterDay: { marginTop: spacing.lg },
});
