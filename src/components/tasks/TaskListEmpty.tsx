import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../shared';

interface TaskListEmptyProps {
  date: string;
  isFirstTask: boolean;
  /** Given while a filter is set. */
  onClearFilters?: () => void;
}

export function TaskListEmpty({ date, isFirstTask, onClearFilters }: TaskListEmptyProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const navigation = useNavigation();

  if (onClearFilters) {
    return (
      <EmptyState
        icon="filter-outline"
        tone="neutral"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage')}
      >
        <Button variant="outlined" label={t('list.clearFilters')} onPress={onClearFilters} />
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
