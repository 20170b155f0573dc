import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n';
import type { AttentionItem } from '../../store/api';
import { getConflictCauseKey } from '../stopDetail/conflictCause';
import { joinParts } from '../shared';

interface AttentionText {
  title: string;
  description: string;
  context: string;
}

export function useAttentionText({ kind, at, task, stop, attempt }: AttentionItem, now: number): AttentionText {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { formatAge, formatDay, formatDistance, formatTime } = useFormatters();

  function getDescription(): string {
    switch (kind) {
      case 'sync_conflict':
        return t(getConflictCauseKey(attempt?.refusal_code ?? null), { name: attempt?.actor.display_name });
      case 'declined':
        return t('quote', { text: task.decline_reason });
      case 'silent_driver':
        return t('driver.lastSeen', { age: formatAge(at, now) });
      case 'late_stop':
        return t('attention.description.late_stop', { time: formatTime(at) });
      case 'failed_stop':
      case 'partial_stop':
        return joinParts(
          stop?.issue_category ? t(`common:feedbackCategory.${stop.issue_category}`) : t('stop.notAttempted'),
          stop?.is_recorded_by_office && t('common:recordedByOffice'),
          formatAge(at, now),
        );
      case 'flagged_arrival':
        return attempt?.arrival_flags.includes('far_from_stop')
          ? t('arrival.far', { distance: formatDistance(attempt.arrival_distance_m ?? 0) })
          : t('arrival.noLocation');
      default:
        return t(`attention.description.${kind}`);
    }
  }

  return {
    title: t(`attention.kind.${kind}`, { ref: task.ref, driver: task.driver?.display_name, name: stop?.name }),
    description: getDescription(),
    context: joinParts(task.ref, task.driver?.display_name, formatDay(task.delivery_date)),
  };
}
