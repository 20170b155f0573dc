import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRowForm } from '../../../components/imports/ImportRowForm';
import { PendingScreen } from '../../../components/imports/PendingScreen';
import { ScreenHeader } from '../../../components/shared';
import type { AppScreenProps } from '../../../navigation/types';
import { useGetImportRowQuery } from '../../../store/api';

export function ImportRowScreen({ route }: AppScreenProps<'ImportRow'>): ReactElement {
  const { t } = useTranslation('imports');
  const { importId, rowNumber } = route.params;
  const query = useGetImportRowQuery({ importId, rowNumber });
  const stop = query.currentData;
  const header = (
    <ScreenHeader
      title={t('row.number', { number: rowNumber })}
      subtitle={stop?.values.customer_name || stop?.values.recipient_name}
    />
  );

  if (!stop) return <PendingScreen header={header} query={query} />;
  return <ImportRowForm importId={importId} stop={stop} header={header} />;
}
