import { getEtaReading, type EtaReading, type EtaSource } from './eta';

export type DeliverySection = 'today' | 'upcoming' | 'earlier';

const OPEN_STATUSES = ['scheduled', 'underway', 'arrived'];

/** Each open status, then the outcome. */
export const DELIVERY_STEP_COUNT = OPEN_STATUSES.length + 1;

export function isDeliveryOpen(delivery: { status: string }): boolean {
  return OPEN_STATUSES.includes(delivery.status);
}

export function countReachedSteps(delivery: { status: string }): number {
  return isDeliveryOpen(delivery) ? OPEN_STATUSES.indexOf(delivery.status) + 1 : DELIVERY_STEP_COUNT;
}

/** A delivery that is still owed from an earlier date stays under today. */
export function getDeliverySection(
  delivery: { status: string; delivery_date: string },
  today: string,
): DeliverySection {
  if (delivery.delivery_date > today) return 'upcoming';
  return delivery.delivery_date === today || isDeliveryOpen(delivery) ? 'today' : 'earlier';
}

export function getDeliveryEta(delivery: EtaSource, nowMs: number): EtaReading | undefined {
  return getEtaReading({ ...delivery, status: delivery.status === 'scheduled' ? 'pending' : delivery.status }, nowMs);
}
