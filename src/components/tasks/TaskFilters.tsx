import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberReference, StatusCount, TaskStatus } from '../../store/api';
import { DriverPickerSheet } from '../pickers/DriverField';
import { Pill, PillRow } from '../shared';

export interface TaskFilter {
  status?: TaskStatus;
  driver?: MemberReference;
}

interface TaskFiltersProps {
  filter: TaskFilter;
  /** Undefined while a day loads. */
  statusCounts: readonly StatusCount[] | undefined;
  onChange: (filter: TaskFilter) => void;
}

export function TaskFilters({ filter, statusCounts, onChange }: TaskFiltersProps): ReactElement {
  const { t } = useTranslation(['dispatcher', 'common']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { status: selectedStatus, driver } = filter;
  // Statuses without a task come last, so that the first pills in view are the useful ones.
  const sortedCounts = [...(statusCounts ?? [])].sort((a, b) => Math.sign(b.task_count) - Math.sign(a.task_count));

  return (
    <>
      <PillRow>
        {driver ? (
          <Pill
            selected
            icon="account-outline"
            trailingIcon="close"
            label={driver.display_name}
            accessibilityLabel={t('list.clearDriver', { name: driver.display_name })}
            onPress={() => onChange({ status: selectedStatus })}
          />
        ) : (
          <Pill
            icon="account-outline"
            trailingIcon="menu-down"
            label={t('common:role.driver')}
            accessibilityLabel={t('list.filterByDriver')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <Pill
          role="radio"
          label={t('list.all')}
          count={statusCounts?.reduce((sum, { task_count }) => sum + task_count, 0)}
          selected={selectedStatus === undefined}
          onPress={() => onChange({ driver })}
        />
        {sortedCounts.map(({ status, task_count }) => (
          <Pill
            key={status}
            role="radio"
            label={t(`common:status.${status}`)}
            count={task_count}
            selected={status === selectedStatus}
            onPress={() => onChange({ status, driver })}
          />
        ))}
      </PillRow>
      {isPickerOpen && (
        <DriverPickerSheet
          value={null}
          onChange={(pickedDriver) => onChange({ ...filter, driver: pickedDriver })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
