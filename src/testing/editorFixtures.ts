import type { Stop, Task } from '../store/api';
import { buildDriverStop, buildDriverTask } from './driverFixtures';

/** A complete pending stop with the id `stop-<number>`, as the office sees it. */
export function buildEditableStop(number: number, overrides: Partial<Stop> = {}): Stop {
  return {
    ...buildDriverStop(number),
    task_id: 'task-1',
    customer: { id: 'customer-1', name: 'Corner Pharmacy' },
    recipient_name: null,
    recipient_email: null,
    receipt_code: null,
    eta: null,
    eta_updated_at: null,
    underway_at: null,
    withdrawn_at: null,
    is_current: true,
    has_open_conflict: false,
    ...overrides,
  };
}

/** Today's accepted task `task-1` at version 1, with three stops. */
export function buildEditableTask(overrides: Partial<Task> = {}): Task {
  return {
    ...buildDriverTask(),
    driver: { id: 'driver-1', display_name: 'Sam Okafor', active: true },
    version: 1,
    stops: [1, 2, 3].map((number) => buildEditableStop(number)),
    ...overrides,
  };
}
