import { useTranslation } from 'react-i18next';

import { getDeliveryEta } from '../../domain/deliveries';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n';
import type { Delivery } from '../../store/api';
import { joinParts } from '../shared';

interface DeliverySummary {
  lead: string;
  headline: string;
  detail?: string;
  /** Set while the driver is on the way with a current ETA. */
  arrivalTime?: string;
  /** True while the delivery is still scheduled for an earlier date. */
  isDelayed?: boolean;
}

/** Words a delivery's state, and keeps its countdown and ages current. */
export function useDeliverySummary(delivery: Delivery): DeliverySummary {
  const { t } = useTranslation(['customer', 'common']);
  const { formatAge, formatDateTime, formatDay, formatDuration, formatTime, formatWindow, getToday } = useFormatters();
  const now = useNow();
  const eta = getDeliveryEta(delivery, now);
  const name = delivery.driver_first_name ?? t('summary.driver');
  const windowText = formatWindow(delivery.window_start, delivery.window_end);

  function summarizeScheduled(): DeliverySummary {
    const notBefore = eta?.kind === 'not_before' ? t('summary.notBefore', { time: formatTime(eta.at) }) : undefined;
    const day = formatDay(delivery.delivery_date);
    if (delivery.delivery_date < getToday()) {
      return { lead: t('summary.wasDue', { day }), headline: t('summary.delayed'), detail: notBefore, isDelayed: true };
    }
    if (delivery.delivery_date === getToday() && windowText) {
      return { lead: t('summary.expectedToday'), headline: windowText, detail: notBefore };
    }
    const lead = t(delivery.earlier_attempts.length > 0 ? 'summary.nextAttempt' : 'summary.scheduled');
    return { lead, headline: day, detail: joinParts(windowText, notBefore) };
  }

  function summarizeUnderway(): DeliverySummary {
    const lead = t('summary.underway', { name });
    if (!eta || !delivery.eta_updated_at) return { lead, headline: t('status.underway'), detail: windowText };
    const age = formatAge(delivery.eta_updated_at, now);
    if (eta.kind === 'stale')
      return { lead, headline: t('status.underway'), detail: t('summary.lastUpdated', { age }) };
    const detail = t('summary.updated', { age });
    if (eta.kind === 'running_late') return { lead, headline: t('summary.runningLate'), detail };
    const countdown = t('summary.countdown', { duration: formatDuration((Date.parse(eta.at) - now) / 1000) });
    return { lead, headline: countdown, detail, arrivalTime: formatTime(eta.at) };
  }

  switch (delivery.status) {
    case 'scheduled':
      return summarizeScheduled();
    case 'underway':
      return summarizeUnderway();
    case 'arrived':
      return { lead: t('summary.arrived', { name }), headline: t('summary.atAddress') };
    default:
      return {
        lead: delivery.completed_at ? formatDateTime(delivery.completed_at) : formatDay(delivery.delivery_date),
        headline: t(`outcome.${delivery.status}`),
      };
  }
}
