import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverStop } from '../../store/api';
import { StatusChip } from '../shared';

export function useStopStatusLabel(stop: DriverStop): string {
  const { t } = useTranslation(['driver', 'common']);
  return stop.close_reason === 'not_attempted' ? t('stop.notAttempted') : t(`common:status.${stop.status}`);
}

export function StopStatusChip({ stop }: { stop: DriverStop }): ReactElement {
  const label = useStopStatusLabel(stop);
  return <StatusChip status={stop.status} label={label} />;
}
