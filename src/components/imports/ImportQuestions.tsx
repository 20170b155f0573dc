import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportDetail } from '../../store/api';
import { Button, EmptyState, ListCard, Screen } from '../shared';
import { EarlierUploadNotice } from './EarlierUploadNotice';
import { ImportHeader } from './ImportHeader';
import { ImportSettingsForm } from './ImportSettingsForm';
import { ColumnsRow } from './SetupRows';

/** Asks, once for the whole file, what its cells leave open. */
export function ImportQuestions({ detail }: { detail: ImportDetail }): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const header = <ImportHeader detail={detail} />;

  if (detail.questions.includes('address_column')) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="table-column"
          badgeIcon="help"
          title={t('addressColumn.title')}
          message={t('addressColumn.message')}
        >
          <Button
            label={t('addressColumn.action')}
            onPress={() => navigation.navigate('ImportColumns', { importId: detail.id })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ImportSettingsForm
      key={detail.questions.join()}
      detail={detail}
      settings={detail.questions.filter((question) => question !== 'address_column')}
      header={header}
      submitLabel={t('common:actions.continue')}
      closesOnSave={false}
    >
      <EarlierUploadNotice detail={detail} />
      <ListCard>
        <ColumnsRow detail={detail} />
      </ListCard>
    </ImportSettingsForm>
  );
}
