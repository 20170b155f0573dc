import type { DriverStop, DriverTask } from '../store/api/generated';
import { buildDriverStop, buildDriverTask, FAKE_POSITION } from '../testing';
import type { ActionHeader, AttemptDetails, DriverAction, StopDetails, TaskDetails } from './driverAction';
import { projectAction } from './taskProjection';

const AT = '2027-01-12T15:00:00.000Z';
const LATER = '2027-01-12T16:00:00.000Z';

function buildAction(details: TaskDetails | StopDetails, header: Partial<ActionHeader> = {}): DriverAction {
  return { id: 'action-1', task_id: 'task-1', at: AT, position: FAKE_POSITION, ...details, ...header };
}

/** An action of the attempt that `START` begins at stop 1. */
function buildAttemptAction(details: AttemptDetails, header: Partial<ActionHeader> = {}): DriverAction {
  return buildAction({ ...details, stop_id: 'stop-1', attempt_id: 'attempt-1' }, header);
}

function buildScan(code: string, matched_code: string | null): DriverAction {
  return buildAttemptAction({ type: 'scanned', scan: { code, matched_code } });
}

function buildLoad(code: string): DriverAction {
  return buildAction({ type: 'loaded', stop_id: 'stop-1', scan: { code, matched_code: code } });
}

const START = buildAction({ type: 'stop_underway', stop_id: 'stop-1' }, { id: 'attempt-1' });
const ARRIVE = buildAttemptAction({ type: 'arrived' });
const COMPLETE = buildAttemptAction({ type: 'completed' });
const REOPEN = buildAttemptAction({ type: 'stop_reopened' });
const SIGN = buildAttemptAction({
  type: 'receipt',
  receipt: { mode: 'signature', receiver_name: 'Jo', image_key: 'signature.png', code: null, remark: null },
});
const REPORT_FAILURE = buildAttemptAction({
  type: 'feedback',
  feedback: { category: 'refused', outcome: 'failed', note: '', photo_keys: [], undelivered_codes: [] },
});
const FAILED_ATTEMPT = [START, ARRIVE, REPORT_FAILURE, COMPLETE];

function projectTask(actions: DriverAction[], task = buildDriverTask()): DriverTask | undefined {
  return actions.reduce(projectAction, [task])[0];
}

function projectStop(actions: DriverAction[], stop = buildDriverStop(1)): DriverStop | undefined {
  return projectTask(actions, buildDriverTask({ stops: [stop, buildDriverStop(2)] }))?.stops[0];
}

describe('a task', () => {
  const assignedTask = buildDriverTask({ status: 'assigned' });

  test('is accepted at the time of the action', () => {
    const task = projectTask([buildAction({ type: 'accepted' })], assignedTask);
    expect(task).toMatchObject({ status: 'accepted', accepted_at: AT });
  });

  test('is declined with its reason', () => {
    const task = projectTask([buildAction({ type: 'declined', reason: 'Van broke down' })], assignedTask);
    expect(task).toMatchObject({ status: 'declined', decline_reason: 'Van broke down' });
  });

  test('is not changed by a refused action', () => {
    expect(projectTask([START, buildAction({ type: 'accepted' })])?.status).toBe('in_progress');
  });

  test("is not changed by another task's action", () => {
    expect(projectTask([buildAction({ type: 'accepted' }, { task_id: 'task-2' })], assignedTask)).toBe(assignedTask);
  });

  test('keeps the start time of its first stop', () => {
    const startSecondStop = buildAction({ type: 'stop_underway', stop_id: 'stop-2' }, { at: LATER });
    expect(projectTask([...FAILED_ATTEMPT, startSecondStop])?.started_at).toBe(AT);
  });

  test('cannot start once it is declined', () => {
    expect(projectTask([START], buildDriverTask({ status: 'declined' }))?.stops[0]?.status).toBe('pending');
  });

  test('cannot start while another task has an active stop', () => {
    const otherTask = buildDriverTask({ id: 'task-2', stops: [buildDriverStop(9, { status: 'underway' })] });
    expect(projectAction([buildDriverTask(), otherTask], START)[0]?.status).toBe('accepted');
  });
});

describe('an attempt', () => {
  test('gives the stop its arrival time', () => {
    expect(projectStop([START, ARRIVE])?.arrived_at).toBe(AT);
  });

  test.each([
    [0.002, []],
    [0.003, ['far_from_stop']],
  ])('that arrives %s degrees from the pin has the flags %j', (offset, expectedFlags) => {
    const stop = projectStop([START, ARRIVE], buildDriverStop(1, { lat: FAKE_POSITION.lat + offset }));
    expect(stop?.attempt?.arrival_flags).toEqual(expectedFlags);
  });

  test('keeps each scan, with whether it matched', () => {
    const stop = projectStop([START, buildScan('pk-1', 'PK-1'), buildScan('OTHER', null)]);
    expect(stop?.attempt?.scans.map(({ matched }) => matched)).toEqual([true, false]);
  });

  test('ends with its outcome and the time of Complete', () => {
    const stop = projectStop([START, ARRIVE, SIGN, COMPLETE]);
    expect(stop).toMatchObject({ completed_at: AT, attempt: { outcome: 'delivered', ended_at: AT } });
  });

  test('that fails gives the stop its issue category', () => {
    expect(projectStop(FAILED_ATTEMPT)?.issue_category).toBe('refused');
  });

  test("is not changed by another attempt's action", () => {
    expect(projectStop([{ ...START, id: 'attempt-2' }, ARRIVE])?.status).toBe('underway');
  });

  test('goes on after a refused action other than Complete', () => {
    expect(projectStop([START, SIGN])?.status).toBe('underway');
  });

  test('ends with a refused Complete', () => {
    expect(projectStop([START, ARRIVE, COMPLETE])).toMatchObject({ status: 'pending', attempt: null });
  });

  test('ends with the route', () => {
    expect(projectStop([START, buildAction({ type: 'route_ended' })])?.attempt).toBeNull();
  });
});

describe('a finished stop', () => {
  test('is not changed by a second Complete', () => {
    expect(projectStop([START, ARRIVE, SIGN, COMPLETE, COMPLETE])?.status).toBe('delivered');
  });

  test('keeps only its attempt count when it is reopened', () => {
    expect(projectStop([...FAILED_ATTEMPT, REOPEN])).toEqual(buildDriverStop(1, { attempt_count: 1 }));
  });

  test.each<[string, Partial<DriverStop>]>([
    ['was rescheduled', { is_reopenable: false }],
    ['the office has recorded as delivered', { status: 'delivered' }],
  ])('that %s cannot be reopened', (_description, changes) => {
    const stop = buildDriverStop(1, { ...projectStop(FAILED_ATTEMPT), ...changes });
    expect(projectStop([REOPEN], stop)).toBe(stop);
  });
});

describe('the load check', () => {
  const stop = buildDriverStop(1, { expected_codes: ['PK-1'] });

  test('counts a package once', () => {
    expect(projectStop([buildLoad('PK-1'), buildLoad('PK-1')], stop)?.loaded_codes).toEqual(['PK-1']);
  });

  test('ignores a package that the stop no longer expects', () => {
    expect(projectStop([buildLoad('PK-2')], stop)?.loaded_codes).toEqual([]);
  });
});
