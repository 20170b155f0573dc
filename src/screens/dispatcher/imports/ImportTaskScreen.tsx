import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportItemList } from '../../../components/imports/ImportItemList';
import { useImportTaskForm } from '../../../components/imports/useImportTaskForm';
import { Notice, Screen, ScreenHeader, SectionTitle } from '../../../components/shared';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import type { AppScreenProps } from '../../../navigation/types';
import { api, useChangeImportTaskMutation } from '../../../store/api';

export function ImportTaskScreen({ route }: AppScreenProps<'ImportTask'>): ReactElement {
  const { t } = useTranslation('imports');
  const { importId, task } = route.params;
  const [changeTask] = useChangeImportTaskMutation();
  const { fields, footer } = useImportTaskForm(task, (importTaskInput) =>
    changeTask({ importId, taskId: task.id, importTaskInput }).unwrap(),
  );
  const stops = usePagedQuery(api.endpoints.listImportStops, {
    importId,
    taskId: task.id,
    state: ['to_fix', 'to_check', 'ready'],
  });

  return (
    <Screen scroll={false} header={<ScreenHeader title={task.ref} subtitle={t('title')} />} footer={footer}>
      <ImportItemList
        importId={importId}
        list={stops}
        empty={<Notice tone="neutral" message={t('task.noStops')} />}
        header={
          <>
            {fields}
            <SectionTitle title={t('task.stops')} />
          </>
        }
      />
    </Screen>
  );
}
