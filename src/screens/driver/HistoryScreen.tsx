import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriverScreenHeader } from '../../components/driver/DriverScreenHeader';
import { PastTaskCard } from '../../components/driver/tasks/PastTaskCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { EmptyState, PagedList, Screen, SectionTitle } from '../../components/shared';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useFormatters } from '../../i18n';
import { api } from '../../store/api';
import { spacing } from '../../theme';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation('driver');
  const { formatDay } = useFormatters();
  const history = usePagedQuery(api.endpoints.listTasks, { isEnded: true });

  return (
    <Screen scroll={false} header={<DriverScreenHeader title={t('history.title')} actions={<NotificationBell />} />}>
      <PagedList
        list={history}
        keyExtractor={(task) => task.id}
        renderItem={({ item: task, index }) => (
          <View style={styles.entry}>
            {task.delivery_date !== history.items[index - 1]?.delivery_date && (
              <SectionTitle title={formatDay(task.delivery_date)} />
            )}
            <PastTaskCard task={task} />
          </View>
        )}
        empty={<EmptyState icon="history" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
});
