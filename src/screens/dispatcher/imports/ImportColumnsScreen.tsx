import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnMappingForm } from '../../../components/imports/ColumnMappingForm';
import { PendingScreen } from '../../../components/imports/PendingScreen';
import { ScreenHeader } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import { useGetImportQuery } from '../../../store/api';

export function ImportColumnsScreen({ route }: AppScreenProps<'ImportColumns'>): ReactElement {
  const { t } = useTranslation('imports');
  const query = useGetImportQuery(route.params);
  const detail = query.currentData;
  const header = <ScreenHeader title={t('columns.title')} subtitle={detail?.file_name} />;
  return detail ? (
    <ColumnMappingForm detail={detail} header={header} />
  ) : (
    <PendingScreen header={header} query={query} />
  );
}
