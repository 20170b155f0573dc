import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../shared';

export function OfflineNotice(): ReactElement {
  const { t } = useTranslation('customer');
  return <Notice tone="neutral" icon="cloud-off-outline" message={t('offline')} />;
}
