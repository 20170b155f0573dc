import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DriverScreenHeader } from '../../components/driver/DriverScreenHeader';
import { TaskCard } from '../../components/driver/tasks/TaskCard';
import { buildTaskListEntries } from '../../components/driver/tasks/taskSections';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { EmptyState, PagedList, Screen, SectionTitle } from '../../components/shared';
import { useDriverTasks } from '../../hooks/useDriverTasks';
import { useNow } from '../../hooks/useNow';
import { useMember } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n';
import { spacing } from '../../theme';

function useGreeting(): string {
  const { t } = useTranslation('driver');
  const [name] = useMember().display_name.split(' ');
  const time = useFormatters().getClockTime(useNow(60_000));
  if (time < '12:00') return t('tasks.goodMorning', { name });
  return t(time < '18:00' ? 'tasks.goodAfternoon' : 'tasks.goodEvening', { name });
}

export function DriverTasksScreen(): ReactElement {
  const { t } = useTranslation('driver');
  const { formatLongDate } = useFormatters();
  const { tasks, error, ...listState } = useDriverTasks();
  const greeting = useGreeting();
  const today = useToday();

  return (
    <Screen
      scroll={false}
      header={<DriverScreenHeader title={greeting} subtitle={formatLongDate(today)} actions={<NotificationBell />} />}
    >
      <PagedList
        // Cached tasks stay usable after a failed refresh, and the banner says that the phone is offline.
        list={{ ...listState, items: buildTaskListEntries(tasks ?? [], today), error: tasks ? undefined : error }}
        keyExtractor={({ task }) => task.id}
        renderItem={({ item: { task, section } }) => (
          <View style={styles.entry}>
            {section && <SectionTitle title={t(`tasks.sections.${section}`)} />}
            <TaskCard key={task.id} task={task} today={today} />
          </View>
        )}
        empty={<EmptyState icon="truck-outline" title={t('tasks.emptyTitle')} message={t('tasks.emptyMessage')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
});
