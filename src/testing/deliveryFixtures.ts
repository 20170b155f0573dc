import type { Delivery, DeliveryAttempt } from '../store/api';

/** 10:42 on Tuesday 12 January in the test company's time zone. */
export const DELIVERY_NOW = Date.parse('2027-01-12T15:42:00Z');

export function getTimestampIn(minutes: number): string {
  return new Date(DELIVERY_NOW + minutes * 60_000).toISOString();
}

export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: 'stop-1',
    reference: 'R-2041',
    status: 'scheduled',
    delivery_date: '2027-01-12',
    window_start: null,
    window_end: null,
    address: '18 Alder Street',
    lat: 38.9,
    lng: -77.03,
    recipient_name: null,
    package_codes: ['PK-1', 'PK-2', 'PK-3'],
    driver_first_name: 'Sam',
    position: null,
    eta: null,
    eta_updated_at: null,
    receipt_code: null,
    confirmed_at: getTimestampIn(-120),
    underway_at: null,
    arrived_at: null,
    completed_at: null,
    final_attempt: null,
    earlier_attempts: [],
    ...overrides,
  };
}

export function buildDeliveryAttempt(overrides: Partial<DeliveryAttempt> = {}): DeliveryAttempt {
  return {
    id: 'attempt-1',
    outcome: 'failed',
    arrived_at: getTimestampIn(-10),
    ended_at: getTimestampIn(-5),
    issue_category: null,
    undelivered_codes: [],
    receipt: null,
    is_recorded_by_office: false,
    ...overrides,
  };
}

export function buildEndedDelivery(
  status: 'delivered' | 'partial' | 'failed',
  overrides: Partial<DeliveryAttempt> = {},
): Delivery {
  const attempt = buildDeliveryAttempt({ outcome: status, ...overrides });
  return buildDelivery({
    status,
    arrived_at: attempt.arrived_at,
    completed_at: attempt.ended_at,
    final_attempt: attempt,
  });
}
