import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveMap } from '../../components/live/LiveMap';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Button, EmptyState, ErrorState, ListSkeleton, Notice, Screen, ScreenHeader } from '../../components/shared';
import { useLiveTasks } from '../../components/tasks/useLiveTasks';

export function LiveMapScreen(): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const navigation = useNavigation();
  const { items: tasks, isLoading, isRefreshing, error, refresh } = useLiveTasks();
  const driverCount = new Set(tasks.map((task) => task.driver?.id)).size;
  const subtitle = driverCount > 0 ? t('live.driverCount', { count: driverCount }) : undefined;
  const header = <ScreenHeader title={t('live.title')} subtitle={subtitle} actions={<NotificationBell />} />;

  if (tasks.length > 0) {
    return (
      <Screen scroll={false} header={header}>
        <LiveMap
          tasks={tasks}
          notice={
            error ? (
              <Notice message={t('common:states.stale')} actionLabel={t('common:actions.retry')} onPress={refresh} />
            ) : null
          }
          onOpenTask={(taskId) => navigation.navigate('TaskMonitor', { taskId })}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={refresh} refreshing={isRefreshing}>
      {isLoading && <ListSkeleton />}
      {error && <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />}
      {!isLoading && !error && (
        <EmptyState icon="map-marker-path" title={t('live.emptyTitle')} message={t('live.emptyMessage')}>
          <Button
            variant="outlined"
            label={t('live.showTasks')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Tasks', params: { date: undefined } })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
