import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countReachedSteps, DELIVERY_STEP_COUNT } from '../../domain/deliveries';
import type { DeliveryStatus } from '../../store/api';
import { SegmentBar } from '../shared';
import { getDeliveryTone } from './deliveryStatus';

export function DeliveryProgress({ status }: { status: DeliveryStatus }): ReactElement {
  const { t } = useTranslation('customer');
  const reachedCount = countReachedSteps({ status });
  // A neutral segment is an unfilled one.
  const reachedTone = status === 'scheduled' ? 'info' : getDeliveryTone(status);
  return (
    <SegmentBar
      tones={Array.from({ length: DELIVERY_STEP_COUNT }, (_, index) =>
        index < reachedCount ? reachedTone : 'neutral',
      )}
      accessibilityLabel={t('progress', { step: reachedCount, total: DELIVERY_STEP_COUNT })}
    />
  );
}
