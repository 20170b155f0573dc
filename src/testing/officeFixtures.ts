import type {
  Attempt,
  AttentionItem,
  Event,
  Feedback,
  MemberReference,
  Receipt,
  Stop,
  StopDetail,
  StopWithTask,
  Task,
  TaskSummary,
} from '../store/api';
import { buildEditableStop, buildEditableTask } from './editorFixtures';

/** 10:42 in the test company's time zone. */
export const OFFICE_NOW = '2027-01-12T15:42:00Z';
export const OFFICE_TODAY = '2027-01-12';

export const SAM: MemberReference = { id: 'driver-1', display_name: 'Sam Okafor', active: true };
export const LENA: MemberReference = { id: 'driver-2', display_name: 'Lena Marsh', active: true };

/** Sets the date to `OFFICE_NOW` for each test of the calling file. */
export function mockOfficeClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse(OFFICE_NOW) });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function getTimeFromNow(minuteCount: number): string {
  return new Date(Date.parse(OFFICE_NOW) + minuteCount * 60_000).toISOString();
}

export function buildPage<Item>(...items: Item[]): { items: Item[]; next_cursor: null } {
  return { items, next_cursor: null };
}

/** Sam's task `task-1` (R-2041), in progress, with three pending stops. */
export function buildOfficeTask(overrides: Partial<Task> = {}): Task {
  return buildEditableTask({ status: 'in_progress', delivery_date: OFFICE_TODAY, ...overrides });
}

export function buildTaskSummary(overrides: Partial<TaskSummary> = {}): TaskSummary {
  return { ...buildOfficeTask(), stop_statuses: ['pending', 'pending'], last_seen_at: null, ...overrides };
}

export function buildStopWithTask(overrides: Partial<Stop> = {}, task: Partial<Task> = {}): StopWithTask {
  return { ...buildEditableStop(1, overrides), task: buildOfficeTask(task) };
}

/** The last of `attempts` that is not an open conflict is the current one. */
export function buildStopDetail(stop: StopWithTask, attempts: Attempt[] = []): StopDetail {
  const currentAttempt = attempts.filter((attempt) => attempt.conflict_status !== 'open').at(-1);
  return { stop, attempts, current_attempt_id: currentAttempt?.id ?? null, linked_stops: [stop] };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    id: 'receipt-1',
    mode: 'signature',
    receiver_name: 'J. Rivera',
    image_key: 'signature-key',
    code: null,
    code_verified: null,
    remark: null,
    captured_at: getTimeFromNow(-7),
    lat: null,
    lng: null,
    is_refused: false,
    ...overrides,
  };
}

export function buildFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return {
    id: 'feedback-1',
    category: 'recipient_absent',
    outcome: 'failed',
    note: '',
    photo_keys: [],
    undelivered_codes: [],
    created_at: getTimeFromNow(-7),
    withdrawn_at: null,
    is_refused: false,
    ...overrides,
  };
}

/** Sam's visit from 10:31 to 10:36. */
export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  const { receipt = null, feedback = null } = overrides;
  return {
    id: 'attempt-1',
    actor: SAM,
    started_at: getTimeFromNow(-20),
    arrived_at: getTimeFromNow(-11),
    ended_at: getTimeFromNow(-6),
    arrival_lat: null,
    arrival_lng: null,
    arrival_distance_m: null,
    arrival_flags: [],
    outcome: 'delivered',
    scans: [],
    receipt,
    receipts: receipt ? [receipt] : [],
    feedback,
    feedback_reports: feedback ? [feedback] : [],
    office_reason: null,
    is_corrected: false,
    conflict_status: null,
    refusal_code: null,
    ...overrides,
  };
}

/** Sam's event at stop 1. */
export function buildEvent(type: Event['type'], overrides: Partial<Event> = {}): Event {
  return {
    id: `event-${type}`,
    type,
    stop: buildEditableStop(1),
    attempt_id: 'attempt-1',
    actor: SAM,
    driver: null,
    at: getTimeFromNow(-5),
    received_at: getTimeFromNow(-5),
    lat: null,
    lng: null,
    distance_m: null,
    flags: [],
    details: {},
    refusal_code: null,
    ...overrides,
  };
}

export function buildAttentionItem(kind: AttentionItem['kind'], overrides: Partial<AttentionItem> = {}): AttentionItem {
  return {
    key: `${kind}:1`,
    kind,
    at: getTimeFromNow(-15),
    task: buildOfficeTask(),
    stop: null,
    attempt: null,
    ...overrides,
  };
}
