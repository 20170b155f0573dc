import { useTranslation } from 'react-i18next';

import type { EventGroup } from '../../domain/eventGroups';
import { useFormatters } from '../../i18n';
import type { Event, EventDetails } from '../../store/api';
import { joinParts } from '../shared';
import { getEventOutcome } from './eventAppearance';

interface EventText {
  title: string;
  description: string;
}

/** The driver's routine steps at a stop. Naming the driver on each of them would add nothing. */
const STOP_STEP_TYPES: Event['type'][] = ['stop_underway', 'arrived', 'scanned', 'receipt', 'feedback', 'completed'];

/** Returns a function that words one row of the timeline. */
export function useEventText(): (group: EventGroup<Event>) => EventText {
  const { t } = useTranslation(['dispatcher', 'common']);
  const { formatDay, formatDistance } = useFormatters();

  function getTitle({ event, eventCount }: EventGroup<Event>): string {
    const name = event.stop?.name ?? event.stop?.address;
    const completionStatus = getEventOutcome(event);
    if (completionStatus) return t(`completion.${completionStatus}`, { name });
    if (event.type === 'loaded') return t('timeline.loaded', { count: eventCount });
    if (event.type === 'scanned') return t('timeline.scanned', { count: eventCount, name });
    return t(`event.${event.type}`, { name, driver: event.driver?.display_name, ref: event.details.target_ref });
  }

  function describeReceipt({ receipt_mode, receiver_name, code_verified }: EventDetails): string | undefined {
    if (receipt_mode === 'code') return joinParts(receiver_name, code_verified && t('receipt.codeVerified'));
    return receipt_mode && t(`receipt.${receipt_mode}`, { name: receiver_name });
  }

  function getDescription({ event, eventCount }: EventGroup<Event>): string {
    const { details } = event;
    const distance = formatDistance(event.distance_m ?? 0);
    return joinParts(
      event.type === 'outcome_recorded' && t('common:recordedByOffice'),
      describeReceipt(details),
      details.category && t(`common:feedbackCategory.${details.category}`),
      details.outcome && event.type !== 'completed' && t(`attempt.outcome.${details.outcome}`),
      Boolean(details.photo_count) && t('common:counts.photos', { count: details.photo_count }),
      Boolean(details.stop_count) && t('common:counts.stops', { count: details.stop_count }),
      details.target_date && formatDay(details.target_date),
      eventCount === 1 && details.code,
      !STOP_STEP_TYPES.includes(event.type) && event.actor.display_name,
      details.reason && t('quote', { text: details.reason }),
      ...event.flags.map((flag) => t(`flag.${flag}`, { distance })),
      event.refusal_code && t('timeline.refused'),
    );
  }

  return (group) => ({ title: getTitle(group), description: getDescription(group) });
}
