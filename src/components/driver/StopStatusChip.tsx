import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverStop } from '../../store/api';
import { StatusChip } from '../shared';
import { getDisplayStatus } from './stopQueries';

export function StopStatusChip({ stop }: { stop: DriverStop }): ReactElement {
  const { t } = useTranslation('driver');
  const label = stop.close_reason === 'not_attempted' ? t('stop.notAttempted') : undefined;
  return <StatusChip status={getDisplayStatus(stop)} label={label} />;
}
