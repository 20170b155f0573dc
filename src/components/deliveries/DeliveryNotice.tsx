import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { Delivery } from '../../store/api';
import { Notice } from '../shared';
import { getDeliveryTone } from './deliveryStatus';
import { explainIssue } from './wording';

/** Explains a cancelled, failed, partial, delayed or rescheduled delivery, and says what happens next. */
export function DeliveryNotice({ delivery }: { delivery: Delivery }): ReactElement | null {
  const { t } = useTranslation(['customer', 'common']);
  const company = useCompany().name;
  const today = useToday();
  const { status, final_attempt: finalAttempt } = delivery;
  const previousAttempt = delivery.earlier_attempts.at(-1);

  if (status === 'cancelled') return <Notice tone="neutral" message={t('notice.cancelled', { company })} />;
  if (status === 'failed' || status === 'partial') {
    const title = finalAttempt ? explainIssue(t, finalAttempt) : undefined;
    return <Notice tone={getDeliveryTone(status)} title={title} message={t(`notice.${status}`, { company })} />;
  }
  if (status !== 'scheduled') return null;
  if (delivery.delivery_date < today)
    return <Notice icon="clock-alert-outline" message={t('notice.delayed', { company })} />;
  if (!previousAttempt) return null;
  return (
    <Notice
      tone="info"
      icon="calendar-refresh"
      title={explainIssue(t, previousAttempt)}
      message={t(previousAttempt.outcome === 'partial' ? 'notice.remainder' : 'notice.rescheduled', { company })}
    />
  );
}
