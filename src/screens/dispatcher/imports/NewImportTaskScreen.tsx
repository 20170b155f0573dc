import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportTaskForm } from '../../../components/imports/useImportTaskForm';
import { Notice, Screen, ScreenHeader } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import { useAddImportTaskMutation } from '../../../store/api';

/** Starts another task of an import with one of its rows. */
export function NewImportTaskScreen({ route }: AppScreenProps<'NewImportTask'>): ReactElement {
  const { t } = useTranslation('imports');
  const { importId, rowNumber, date } = route.params;
  const [addTask] = useAddImportTaskMutation();
  const { fields, footer } = useImportTaskForm(
    { ref: '', delivery_date: date, driver: null, is_ref_taken: false },
    (importTaskInput) => addTask({ importId, rowNumber, importTaskInput }).unwrap(),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('task.new')} subtitle={t('row.number', { number: rowNumber })} />}
      footer={footer}
    >
      {fields}
      <Notice tone="info" message={t('task.newHint', { number: rowNumber })} />
    </Screen>
  );
}
