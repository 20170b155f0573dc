import type { ReactElement } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_TASK_REF_LENGTH } from '../../domain/textLimits';
import { useFormatters } from '../../i18n';
import { DateField } from '../pickers/DateField';
import { DriverField } from '../pickers/DriverField';
import { FormTextField, SegmentedControl } from '../shared';
import { OpenTaskField } from './OpenTaskField';
import type { TargetValues } from './useTargetForm';

interface TargetFieldsProps {
  control: Control<TargetValues>;
  excludedTaskId?: string;
}

export function TargetFields({ control, excludedTaskId }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation('dispatcher');
  const { getToday } = useFormatters();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: taskId, fieldState: taskIdState } = useController({ control, name: 'taskId' });

  function changeDate(newDate: string): void {
    if (newDate !== date.value) taskId.onChange(null);
    date.onChange(newDate);
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('target.title')}
        options={[
          { value: 'existing', label: t('target.existing') },
          { value: 'new', label: t('list.newTask') },
        ]}
        value={kind.value}
        onChange={kind.onChange}
      />
      <DateField label={t('target.date')} value={date.value} minimumDate={getToday()} onChange={changeDate} />
      {kind.value === 'existing' ? (
        <OpenTaskField
          date={date.value}
          excludedTaskId={excludedTaskId}
          value={taskId.value}
          error={taskIdState.error?.message}
          onChange={taskId.onChange}
          onChooseNewTask={() => kind.onChange('new')}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="ref"
            label={t('target.ref')}
            maxLength={MAX_TASK_REF_LENGTH}
            autoCorrect={false}
          />
          <Controller
            control={control}
            name="driver"
            render={({ field, fieldState }) => (
              <DriverField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
            )}
          />
        </>
      )}
    </>
  );
}
