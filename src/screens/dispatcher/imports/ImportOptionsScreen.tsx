import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportSettingsForm, type ImportSetting } from '../../../components/imports/ImportSettingsForm';
import { QueryScreen, ScreenHeader } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import { useGetImportQuery, type ImportDetail } from '../../../store/api';

/** Grouping and customers always apply. The other settings exist only if the file raised their question. */
function listSettings(detail: ImportDetail): ImportSetting[] {
  const settings: ImportSetting[] = ['grouping', 'shipper'];
  if (detail.date_order) settings.push('date_order');
  if (detail.default_date) settings.push('default_date');
  if (detail.default_receipt_modes.length > 0) settings.push('receipt_modes');
  return settings;
}

export function ImportOptionsScreen({ route }: AppScreenProps<'ImportOptions'>): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const query = useGetImportQuery(route.params);

  const header = <ScreenHeader title={t('settings.title')} subtitle={query.currentData?.file_name} />;

  return (
    <QueryScreen query={query} header={header}>
      {(detail) => (
        <ImportSettingsForm
          detail={detail}
          settings={listSettings(detail)}
          header={header}
          submitLabel={t('common:actions.save')}
          closesOnSave
        />
      )}
    </QueryScreen>
  );
}
