import { canMoveStop, canRecordOutcome, canRescheduleStop, getStopDisplayStatus, isSilent } from './officeRules';

const TODAY = '2027-01-12';
const WITHDRAWN_AT = '2027-01-12T09:00:00Z';
const stop = { status: 'pending', close_reason: null, withdrawn_at: null, is_current: true };
const task = { status: 'in_progress', delivery_date: TODAY };

describe('getStopDisplayStatus', () => {
  test('shows a moved stop as moved, not as failed', () => {
    expect(getStopDisplayStatus({ ...stop, status: 'failed', close_reason: 'moved' }, task)).toBe('moved');
  });

  test('shows a withdrawn stop as withdrawn', () => {
    expect(getStopDisplayStatus({ ...stop, withdrawn_at: WITHDRAWN_AT }, task)).toBe('withdrawn');
  });

  test('shows a pending stop of a cancelled task as cancelled', () => {
    expect(getStopDisplayStatus(stop, { ...task, status: 'cancelled' })).toBe('cancelled');
  });

  test('keeps the outcome of a stop in a cancelled task', () => {
    expect(getStopDisplayStatus({ ...stop, status: 'delivered' }, { ...task, status: 'cancelled' })).toBe('delivered');
  });
});

test.each([
  ['an arrived stop', { status: 'arrived' }, {}, true],
  ['a failed stop', { status: 'failed' }, {}, false],
  ['a withdrawn stop', { withdrawn_at: WITHDRAWN_AT }, {}, false],
  ['a stop of a cancelled task', {}, { status: 'cancelled' }, false],
])('canMoveStop for %s', (_name, stopFields, taskFields, expected) => {
  expect(canMoveStop({ ...stop, ...stopFields }, { ...task, ...taskFields })).toBe(expected);
});

test.each([
  ['a failed stop', { status: 'failed' }, true],
  ['a partial stop', { status: 'partial' }, true],
  ['a delivered stop', { status: 'delivered' }, false],
  ['a stop that already has a copy', { status: 'failed', is_current: false }, false],
])('canRescheduleStop for %s', (_name, stopFields, expected) => {
  expect(canRescheduleStop({ ...stop, ...stopFields })).toBe(expected);
});

test.each([
  ['a completed task', {}, { status: 'completed' }, true],
  ['a task that is not accepted', {}, { status: 'assigned' }, false],
  ['a future task', {}, { status: 'accepted', delivery_date: '2027-01-13' }, false],
  ['a withdrawn stop', { withdrawn_at: WITHDRAWN_AT }, {}, false],
  ['a delivered stop of a cancelled task', { status: 'delivered' }, { status: 'cancelled' }, true],
  ['a stop that has a copy', { is_current: false }, {}, false],
])('canRecordOutcome for %s', (_name, stopFields, taskFields, expected) => {
  expect(canRecordOutcome({ ...stop, ...stopFields }, { ...task, ...taskFields }, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-12T09:09:59Z', false],
  ['2027-01-12T09:10:00Z', true],
])('isSilent at %s for a contact at 09:00 is %s', (now, expected) => {
  expect(isSilent('2027-01-12T09:00:00Z', Date.parse(now))).toBe(expected);
});
