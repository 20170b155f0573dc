import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TASK_REF_LENGTH } from '../../domain/textLimits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ImportTask, ImportTaskInput } from '../../store/api';
import { DateField } from '../pickers/DateField';
import { DriverField } from '../pickers/DriverField';
import { ActionBar, Button, TextField, useCloseForm } from '../shared';

type TaskValues = Pick<ImportTask, 'ref' | 'delivery_date' | 'driver' | 'is_ref_taken'>;

/** The fields of an import's task and their save button. A save that succeeds closes the screen. */
export function useImportTaskForm(
  initialValues: TaskValues,
  saveTask: (input: ImportTaskInput) => Promise<unknown>,
): { fields: ReactElement; footer: ReactElement } {
  const { t } = useTranslation(['imports', 'common', 'editor']);
  const [changes, setChanges] = useState<Partial<TaskValues>>({});
  const closeForm = useCloseForm(Object.keys(changes).length > 0);
  const { ref, delivery_date: date, driver } = { ...initialValues, ...changes };
  const isRefTaken = initialValues.is_ref_taken && ref === initialValues.ref && date === initialValues.delivery_date;
  const hasRef = ref.trim() !== '';

  const save = useAsyncAction(async () => {
    await saveTask({ ref, delivery_date: date, driver_id: driver?.id ?? null });
    closeForm();
  });

  const fields = (
    <>
      <TextField
        label={t('task.ref')}
        placeholder={t('editor:task.referencePlaceholder')}
        value={ref}
        error={isRefTaken ? t('task.refTaken') : undefined}
        maxLength={MAX_TASK_REF_LENGTH}
        autoCorrect={false}
        onChangeText={(text) => setChanges({ ...changes, ref: text })}
      />
      <DateField
        label={t('fields.delivery_date')}
        value={date}
        onChange={(nextDate) => setChanges({ ...changes, delivery_date: nextDate })}
      />
      <DriverField value={driver} onChange={(nextDriver) => setChanges({ ...changes, driver: nextDriver })} />
    </>
  );
  const footer = (
    <ActionBar error={save.error} hint={hasRef ? undefined : t('task.refRequired')}>
      <Button label={t('common:actions.save')} disabled={!hasRef} loading={save.isRunning} onPress={save.run} />
    </ActionBar>
  );
  return { fields, footer };
}
