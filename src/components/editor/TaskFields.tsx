import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_TASK_REF_LENGTH } from '../../domain/textLimits';
import { useFormatters } from '../../i18n';
import type { Task } from '../../store/api';
import { DateField } from '../pickers/DateField';
import { DriverField } from '../pickers/DriverField';
import { FormTextField, Notice } from '../shared';
import { useInviteDriver } from '../tasks/useInviteDriver';
import type { TaskDraft } from './taskDraft';

type TaskFieldsProps = { control: Control<TaskDraft>; savedTask: Task | undefined };

export function TaskFields({ control, savedTask }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  const { getToday } = useFormatters();
  const date = useController({ control, name: 'delivery_date' });
  const driver = useController({ control, name: 'driver' });
  const inviteDriver = useInviteDriver();
  const hasStarted = savedTask?.status === 'in_progress';
  const needsAcceptanceAgain =
    savedTask?.status === 'accepted' &&
    (date.field.value !== savedTask.delivery_date || driver.field.value?.id !== savedTask.driver?.id);

  return (
    <>
      <FormTextField
        control={control}
        name="ref"
        label={t('task.reference')}
        placeholder={t('task.referencePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TASK_REF_LENGTH}
      />
      <DateField
        label={t('task.date')}
        value={date.field.value}
        onChange={date.field.onChange}
        hint={!hasStarted && date.field.value < getToday() ? t('task.dateInPast') : undefined}
        disabled={hasStarted}
      />
      <DriverField
        value={driver.field.value}
        onChange={driver.field.onChange}
        onInvite={inviteDriver}
        error={driver.fieldState.error?.message}
        hint={hasStarted ? t('task.startedHint') : undefined}
        disabled={hasStarted}
      />
      {needsAcceptanceAgain && <Notice tone="info" message={t('task.needsAcceptanceAgain')} />}
    </>
  );
}
