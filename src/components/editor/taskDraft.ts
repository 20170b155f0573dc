import { isStopCounted } from '../../domain/officeRules';
import type { CustomerReference, MemberReference, Stop, StopInput, StopStatus, Task, TaskEdit } from '../../store/api';

export const MAX_STOP_COUNT = 500;

/** What the dispatcher enters for a stop. */
export type StopContent = Required<Omit<StopInput, 'id' | 'customer_id'>> & { customer: CustomerReference | null };

export type StopDraft = {
  /** Identifies the stop in the form, also before the server has given it an id. */
  key: string;
  id: string | null;
  /** Set once the stop is published, after which it never changes. */
  number: number | null;
  status: StopStatus;
  content: StopContent;
};

export type TaskDraft = { ref: string; delivery_date: string; driver: MemberReference | null; stops: StopDraft[] };

export type StopProblem = 'customer' | 'address' | 'pin' | 'receipt_mode';

export const EMPTY_STOP_CONTENT: StopContent = {
  customer: null,
  address: '',
  lat: null,
  lng: null,
  pin_is_approximate: false,
  contact_phone: null,
  order_reference: null,
  recipient_name: null,
  recipient_email: null,
  window_start: null,
  window_end: null,
  expected_codes: [],
  allowed_receipt_modes: ['signature'],
  notes: null,
};

const CONTENT_FIELDS = Object.keys(EMPTY_STOP_CONTENT) as (keyof StopContent)[];

function pickContent(stop: Stop): StopContent {
  return Object.fromEntries(CONTENT_FIELDS.map((field) => [field, stop[field]])) as StopContent;
}

export function hasSameContent(first: StopContent, second: StopContent): boolean {
  return CONTENT_FIELDS.every((field) => JSON.stringify(first[field]) === JSON.stringify(second[field]));
}

export function createStopDraft(key: string, content: StopContent): StopDraft {
  return { key, id: null, number: null, status: 'pending', content };
}

/** Withdrawn and moved stops are history, so the form leaves them out. */
export function toTaskDraft({ ref, delivery_date, driver, status, stops }: Task): TaskDraft {
  const stopDrafts = stops.filter(isStopCounted).map((stop) => ({
    key: stop.id,
    id: stop.id,
    number: status === 'draft' ? null : stop.number,
    status: stop.status,
    content: pickContent(stop),
  }));
  return { ref, delivery_date, driver, stops: stopDrafts };
}

/** Package codes and order references name one day's parcels, so the copy starts without them. */
export function toDuplicateDraft(task: Task, deliveryDate: string): TaskDraft {
  return {
    ref: task.ref,
    delivery_date: deliveryDate,
    driver: task.driver?.active ? task.driver : null,
    stops: toTaskDraft(task).stops.map(({ key, content }) =>
      createStopDraft(key, { ...content, expected_codes: [], order_reference: null }),
    ),
  };
}

/** Fills in what `toDuplicateDraft` left out, for a copy that delivers the same parcels on another day. */
export function copyParcelDetails(stops: StopDraft[], original: Task): StopDraft[] {
  const originalStops = new Map(original.stops.map((stop) => [stop.id, stop]));
  return stops.map((stop) => {
    const originalStop = originalStops.get(stop.key);
    if (!originalStop) return stop;
    const { expected_codes: codes, order_reference: orderReference } = stop.content;
    const details = {
      expected_codes: codes.length > 0 ? codes : originalStop.expected_codes,
      order_reference: orderReference ?? originalStop.order_reference,
    };
    return { ...stop, content: { ...stop.content, ...details } };
  });
}

export function toTaskBody({ ref, delivery_date, driver, stops }: TaskDraft): Omit<TaskEdit, 'version'> {
  return {
    ref,
    delivery_date,
    driver_id: driver?.id ?? null,
    stops: stops.map(({ id, content: { customer, ...fields } }) => ({
      id,
      customer_id: customer?.id ?? null,
      ...fields,
    })),
  };
}

/** The first thing that keeps a stop from being published. */
export function getStopProblem({
  customer,
  address,
  lat,
  allowed_receipt_modes,
}: StopContent): StopProblem | undefined {
  if (!customer) return 'customer';
  if (!address) return 'address';
  if (lat === null) return 'pin';
  return allowed_receipt_modes.length === 0 ? 'receipt_mode' : undefined;
}

export function isStopLocked(stop: StopDraft): boolean {
  return stop.status !== 'pending';
}

/** A published stop keeps its number. The others count on from `lastNumber` in list order, as the server will. */
export function getStopNumbers(stops: StopDraft[], lastNumber: number): Map<string, number> {
  let nextNumber = lastNumber + 1;
  return new Map(stops.map((stop) => [stop.key, stop.number ?? nextNumber++]));
}

export function hasTaskEnded({ status }: Task): boolean {
  return status === 'completed' || status === 'cancelled';
}
