import { toWallClock } from '../i18n';
import type { DriverStop, DriverTask } from '../store/api';
import { outboxLoaded, ownerChanged } from '../store/outbox/outboxSlice';
import { FAKE_POSITION } from './fakeAdapters';
import { TEST_COMPANY } from './sessionFixtures';
import { createTestStore, type TestStore, type TestStoreOptions } from './testStore';

/** A pending stop with the id `stop-<number>`, at the fake adapter's position. */
export function buildDriverStop(number: number, overrides: Partial<DriverStop> = {}): DriverStop {
  return {
    id: `stop-${number}`,
    number,
    name: `Recipient ${number}`,
    address: `${number} Alder Street`,
    lat: FAKE_POSITION.lat,
    lng: FAKE_POSITION.lng,
    pin_is_approximate: false,
    contact_phone: null,
    order_reference: null,
    window_start: null,
    window_end: null,
    expected_codes: [],
    loaded_codes: [],
    allowed_receipt_modes: ['signature', 'photo_slip', 'code'],
    notes: null,
    status: 'pending',
    attempt: null,
    attempt_count: 0,
    issue_category: null,
    close_reason: null,
    is_recorded_by_office: false,
    is_reopenable: false,
    arrived_at: null,
    completed_at: null,
    ...overrides,
  };
}

/** Today's accepted task `task-1`, with three pending stops. */
export function buildDriverTask(overrides: Partial<DriverTask> = {}): DriverTask {
  return {
    id: 'task-1',
    ref: 'R-2041',
    delivery_date: toWallClock(Date.now(), TEST_COMPANY.time_zone).format('YYYY-MM-DD'),
    status: 'accepted',
    decline_reason: null,
    accepted_at: null,
    started_at: null,
    completed_at: null,
    stops: [1, 2, 3].map((number) => buildDriverStop(number)),
    ...overrides,
  };
}

/** A signed-in driver's store with `tasks` as its snapshot. Actions are applied and queued, and nothing sends them. */
export function createDriverStore(tasks: DriverTask[], options: TestStoreOptions = {}): TestStore {
  const testStore = createTestStore({ role: 'driver', ...options });
  const ownerId = 'member-driver';
  testStore.store.dispatch(ownerChanged(ownerId));
  testStore.store.dispatch(
    outboxLoaded({ ownerId, items: [], unreadableCount: 0, snapshot: { tasks, includedActionIds: [] } }),
  );
  return testStore;
}
