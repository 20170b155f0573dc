import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import { en } from '../../i18n/locales/en';
import type { Notification, NotificationType } from '../../store/api';
import type { Tone } from '../../theme';
import { joinParts, type IconName } from '../shared';

interface NotificationAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<NotificationType, NotificationAppearance> = {
  task_accepted: { icon: 'thumb-up-outline', tone: 'violet' },
  task_declined: { icon: 'close', tone: 'danger' },
  feedback_filed: { icon: 'alert-circle-outline', tone: 'warning' },
  task_completed: { icon: 'check-all', tone: 'success' },
  sync_conflict: { icon: 'sync-alert', tone: 'warning' },
  stop_late: { icon: 'clock-alert-outline', tone: 'warning' },
  driver_silent: { icon: 'map-marker-question-outline', tone: 'warning' },
  task_assigned: { icon: 'clipboard-text-outline', tone: 'primary' },
  task_changed: { icon: 'pencil-outline', tone: 'info' },
  task_reassigned: { icon: 'account-switch-outline', tone: 'neutral' },
  task_cancelled: { icon: 'cancel', tone: 'neutral' },
  stop_underway: { icon: 'navigation', tone: 'info' },
  stop_delivered: { icon: 'check', tone: 'success' },
  stop_partial: { icon: 'circle-half-full', tone: 'warning' },
  stop_failed: { icon: 'close', tone: 'danger' },
};

function isFeedbackCategory(category: string | null): category is keyof typeof en.common.feedbackCategory {
  return category !== null && category in en.common.feedbackCategory;
}

/** Words a notification from its type and parameters. */
export function useNotificationContent({
  type,
  driver,
  parameters,
}: Notification): NotificationAppearance & { title: string; detail: string } {
  const { t } = useTranslation(['notifications', 'common']);
  const { formatDay } = useFormatters();
  const { task_ref, delivery_date, stop_number, address, reason, category } = parameters;

  const detail = joinParts(
    reason && t('quote', { text: reason }),
    isFeedbackCategory(category) && t(`common:feedbackCategory.${category}`),
    stop_number !== null && t('common:stopNumber', { number: stop_number }),
    address ?? (delivery_date && t('deliveryDay', { day: formatDay(delivery_date) })),
  );
  return {
    ...APPEARANCES[type],
    title: t(`types.${type}`, { task: task_ref, driver: driver?.display_name ?? t('unnamedDriver') }),
    detail,
  };
}
