import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDeliveryOpen } from '../../domain/deliveries';
import { useCompany } from '../../hooks/useSession';
import { useTaskTime } from '../../hooks/useTaskTime';
import type { Delivery, DeliveryStatus } from '../../store/api';
import { joinParts, Timeline, type TimelineItem } from '../shared';
import { getDeliveryIcon, getDeliveryTone } from './deliveryStatus';
import { describePackages } from './wording';

interface Step {
  id: string;
  /** Gives the icon and the colour. */
  status: DeliveryStatus;
  title: string;
  description?: string;
  at: string | null;
}

/** Newest first. While the delivery is open, the steps still to come are grey. */
export function DeliveryTimeline({ delivery }: { delivery: Delivery }): ReactElement | null {
  const { t } = useTranslation(['customer', 'common']);
  const formatStepTime = useTaskTime(delivery.delivery_date);
  const company = useCompany();
  const isOpen = isDeliveryOpen(delivery);
  const outcome = delivery.status === 'partial' || delivery.status === 'failed' ? delivery.status : 'delivered';
  const officeLabel = delivery.final_attempt?.is_recorded_by_office ? t('common:recordedByOffice') : undefined;
  const steps: Step[] = [
    {
      id: 'outcome',
      status: outcome,
      title: t(`outcome.${outcome}`),
      description: isOpen ? t('timeline.receiptPending') : joinParts(describePackages(t, delivery), officeLabel),
      at: delivery.completed_at,
    },
    {
      id: 'arrived',
      status: 'arrived',
      title: t('status.arrived'),
      description: delivery.address,
      at: delivery.arrived_at,
    },
    {
      id: 'underway',
      status: 'underway',
      title: t('status.underway'),
      description: delivery.driver_first_name ? t('timeline.driver', { name: delivery.driver_first_name }) : undefined,
      at: delivery.underway_at,
    },
    {
      id: 'confirmed',
      status: 'delivered',
      title: t('timeline.confirmed'),
      description: company.name,
      at: delivery.confirmed_at,
    },
  ];

  const items = steps
    .filter(({ at }) => isOpen || at)
    .map(({ status, at, ...step }): TimelineItem => ({
      ...step,
      icon: getDeliveryIcon(status),
      tone: at ? getDeliveryTone(status) : 'neutral',
      time: at ? formatStepTime(at) : t('timeline.notYet'),
      isCurrent: step.id === delivery.status,
    }));
  return items.length > 0 ? <Timeline items={items} /> : null;
}
