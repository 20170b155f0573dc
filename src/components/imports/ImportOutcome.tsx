import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportDetail } from '../../store/api';
import { Button, EmptyState } from '../shared';
import { useFileErrorMessage } from './useFileErrorMessage';

export function ImportResult({ detail }: { detail: ImportDetail }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const isPublished = detail.status === 'published';
  const sentences = [
    t(isPublished ? 'result.publishedStops' : 'result.savedStops', { count: detail.created_stop_count }),
    detail.created_customer_count > 0 && t('result.newCustomers', { count: detail.created_customer_count }),
  ];

  function showTasks(): void {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Tasks', params: { date: detail.first_delivery_date } }));
  }

  return (
    <EmptyState
      icon={isPublished ? 'truck-check-outline' : 'file-check-outline'}
      tone="success"
      title={t(isPublished ? 'result.published' : 'result.saved', { count: detail.created_task_count })}
      message={sentences.filter(Boolean).join('\n')}
    >
      <Button label={t('result.showTasks', { count: detail.created_task_count })} onPress={showTasks} />
      <Button variant="text" label={t('result.importAnother')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

export function ImportFailure({ detail }: { detail: ImportDetail }): ReactElement {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const getFileErrorMessage = useFileErrorMessage();
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="danger"
      title={t('failure.title')}
      message={getFileErrorMessage(detail.error_code ?? 'import_failed', detail.error_row_number)}
    >
      <Button label={t('failure.chooseAnother')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
