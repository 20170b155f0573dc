import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRowForm } from '../../../components/imports/ImportRowForm';
import { QueryScreen, ScreenHeader } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import { useGetImportRowQuery } from '../../../store/api';

export function ImportRowScreen({ route }: AppScreenProps<'ImportRow'>): ReactElement {
  const { t } = useTranslation('imports');
  const { importId, rowNumber } = route.params;
  const query = useGetImportRowQuery({ importId, rowNumber });
  const values = query.currentData?.values;
  const header = (
    <ScreenHeader
      title={t('row.number', { number: rowNumber })}
      subtitle={values?.customer_name || values?.recipient_name}
    />
  );

  return (
    <QueryScreen query={query} header={header}>
      {(stop) => <ImportRowForm importId={importId} stop={stop} header={header} />}
    </QueryScreen>
  );
}
