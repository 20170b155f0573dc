import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnMappingForm } from '../../../components/imports/ColumnMappingForm';
import { QueryScreen, ScreenHeader } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import { useGetImportQuery } from '../../../store/api';

export function ImportColumnsScreen({ route }: AppScreenProps<'ImportColumns'>): ReactElement {
  const { t } = useTranslation('imports');
  const query = useGetImportQuery(route.params);

  const header = <ScreenHeader title={t('columns.title')} subtitle={query.currentData?.file_name} />;
  return (
    <QueryScreen query={query} header={header}>
      {(detail) => <ColumnMappingForm detail={detail} header={header} />}
    </QueryScreen>
  );
}
