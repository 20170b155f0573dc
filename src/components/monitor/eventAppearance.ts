import { isFinishedStatus, type StopOutcome } from '../../domain/stopOutcomes';
import type { Event, EventType } from '../../store/api';
import { statusTones, type Tone } from '../../theme';
import { statusIcons, type IconName } from '../shared';

interface EventAppearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<EventType, EventAppearance> = {
  published: { icon: 'send-outline', tone: 'primary' },
  accepted: { icon: 'thumb-up-outline', tone: 'violet' },
  declined: { icon: 'thumb-down-outline', tone: 'danger' },
  reassigned: { icon: 'account-switch-outline', tone: 'primary' },
  edited: { icon: 'pencil-outline', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
  loaded: { icon: 'package-variant-closed', tone: 'neutral' },
  stop_underway: { icon: 'navigation', tone: 'info' },
  stop_released: { icon: 'undo', tone: 'neutral' },
  arrived: { icon: 'map-marker', tone: 'violet' },
  scanned: { icon: 'barcode-scan', tone: 'neutral' },
  receipt: { icon: 'draw', tone: 'primary' },
  feedback: { icon: 'message-alert-outline', tone: 'warning' },
  feedback_withdrawn: { icon: 'undo', tone: 'neutral' },
  completed: { icon: 'flag-checkered', tone: 'neutral' },
  stop_reopened: { icon: 'restore', tone: 'info' },
  route_ended: { icon: 'flag-checkered', tone: 'warning' },
  stop_added: { icon: 'map-marker-plus-outline', tone: 'neutral' },
  stop_withdrawn: { icon: 'map-marker-remove-outline', tone: 'neutral' },
  stop_moved: { icon: 'swap-horizontal', tone: 'primary' },
  stop_rescheduled: { icon: 'calendar-refresh-outline', tone: 'primary' },
  pin_moved: { icon: 'map-marker-check-outline', tone: 'neutral' },
  outcome_recorded: { icon: 'office-building-outline', tone: 'primary' },
  conflict_applied: { icon: 'sync', tone: 'success' },
  conflict_dismissed: { icon: 'sync-off', tone: 'neutral' },
  task_completed: { icon: 'check-all', tone: 'success' },
};

/** Returns the status that a `completed` event gave its stop. A refused one gave it none. */
export function getEventOutcome({ type, details }: Event): StopOutcome | undefined {
  const { outcome } = details;
  return type === 'completed' && isFinishedStatus(outcome) ? outcome : undefined;
}

export function getEventAppearance(event: Event): EventAppearance {
  const status = getEventOutcome(event);
  if (status) return { icon: statusIcons[status], tone: statusTones[status] };
  const appearance = APPEARANCES[event.type];
  return event.flags.length > 0 || event.refusal_code ? { ...appearance, tone: 'warning' } : appearance;
}
