import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n';
import { useListOpenTasksQuery } from '../../store/api';
import { IconDisc, ListCard, ListRow, ListSkeleton, QueryView, SectionTitle, StatusChip } from '../shared';

interface OpenTaskListProps {
  driverId: string;
  /** Set on a sheet: it closes the sheet before a task opens. */
  onCloseSheet?: () => void;
}

export function OpenTaskList({ driverId, onCloseSheet }: OpenTaskListProps): ReactElement {
  const { t } = useTranslation('people');
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const query = useListOpenTasksQuery({ memberId: driverId }, { refetchOnMountOrArgChange: true });
  const Container = onCloseSheet ? View : ListCard;

  function openTask(taskId: string): void {
    onCloseSheet?.();
    navigation.navigate('TaskMonitor', { taskId });
  }

  return (
    <>
      <SectionTitle title={t('openTasks.title')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {({ items: tasks }) => (
          <Container>
            {tasks.map(({ id, ref, delivery_date, status }) => (
              <ListRow
                key={id}
                title={ref}
                subtitle={formatDay(delivery_date)}
                trailing={<StatusChip status={status} />}
                onPress={() => openTask(id)}
              />
            ))}
            {tasks.length === 0 && <ListRow title={t('openTasks.none')} leading={<IconDisc icon="check" />} />}
          </Container>
        )}
      </QueryView>
    </>
  );
}
