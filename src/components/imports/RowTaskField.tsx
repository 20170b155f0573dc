import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllPages } from '../../hooks/useAllPages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useFormatters } from '../../i18n';
import { api, useChangeImportRowMutation } from '../../store/api';
import { IconDisc, joinParts, SelectField, useToast } from '../shared';

const NEW_TASK = 'new';

type RowTaskFieldProps = { importId: string; rowNumber: number; taskId: string; date: string };

/** Moves a row to another task of its import as soon as one is chosen. */
export function RowTaskField({ importId, rowNumber, taskId, date }: RowTaskFieldProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const { showError, showToast } = useToast();
  const [changeRow] = useChangeImportRowMutation();

  // The picker searches on the phone, so it needs every page.
  const tasks = useAllPages(usePagedQuery(api.endpoints.listImportTasks, { importId }));

  function moveRow(choice: string): void {
    if (choice === NEW_TASK) navigation.navigate('NewImportTask', { importId, rowNumber, date });
    else if (choice !== taskId)
      changeRow({ importId, rowNumber, importStopChange: { task_id: choice } })
        .unwrap()
        .then((stop) => showToast(t('row.moved', { ref: stop.task_ref })), showError);
  }

  const taskOptions = tasks.items.map((task) => ({
    value: task.id,
    label: task.ref,
    description: joinParts(
      task.driver?.display_name,
      t('common:counts.stops', { count: task.stop_count }),
      formatDay(task.delivery_date),
    ),
  }));
  const newTaskOption = { value: NEW_TASK, label: t('task.new'), leading: <IconDisc icon="plus" tone="primary" /> };
  return (
    <SelectField label={t('row.task')} options={[...taskOptions, newTaskOption]} value={taskId} onChange={moveRow} />
  );
}
