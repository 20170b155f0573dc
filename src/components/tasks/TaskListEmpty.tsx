import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, joinParts } from '../shared';
import type { TaskFilter } from './TaskFilters';

interface TaskListEmptyProps {
  date: string;
  isFirstTask: boolean;
  filter: TaskFilter;
  onClearFilter: () => void;
}

export function TaskListEmpty({ date, isFirstTask, filter, onClearFilter }: TaskListEmptyProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const navigation = useNavigation();
  const filterText = joinParts(filter.status && t(`common:status.${filter.status}`), filter.driver?.display_name);

  if (filterText) {
    return (
      <EmptyState
        icon="filter-outline"
        tone="neutral"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage', { filter: filterText })}
      >
        <Button variant="outlined" label={t('list.clearFilters')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={isFirstTask ? 'truck-fast-outline' : 'calendar-blank-outline'}
      badgeIcon="plus"
      title={t(isFirstTask ? 'list.emptyTitle' : 'list.emptyDayTitle')}
      message={t('list.emptyMessage')}
    >
      <Button icon="plus" label={t('list.newTask')} onPress={() => navigation.navigate('TaskEditor', { date })} />
      <Button
        variant="outlined"
        icon="file-upload-outline"
        label={t('list.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
