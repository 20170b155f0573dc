import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeliveryStatus } from '../../store/api';
import { Tag } from '../shared';
import { getDeliveryIcon, getDeliveryTone } from './deliveryStatus';

export function DeliveryStatusTag({ status, showIcon }: { status: DeliveryStatus; showIcon?: boolean }): ReactElement {
  const { t } = useTranslation('customer');
  return (
    <Tag
      label={t(`status.${status}`)}
      tone={getDeliveryTone(status)}
      icon={showIcon ? getDeliveryIcon(status) : undefined}
    />
  );
}
