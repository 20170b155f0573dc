/** The server's tests run the same table, which keeps both copies of the rules equal. */
import ruleCases from '../../server/tests/rule_cases.json';
import type { FeedbackOutcome, ReceiptInput, ReceiptMode } from '../store/api/generated';
import { getDistanceMeters } from './distance';
import type { DriverActionType } from './driverAction';
import { findReceiptRefusal } from './receipts';
import { findRefusal, getCompletionStatus, type RuleState } from './transitions';

test.each(ruleCases.transitions)('$name', ({ event_type, state, expected_refusal }) => {
  expect(findRefusal(event_type as DriverActionType, state as RuleState) ?? null).toBe(expected_refusal);
});

test.each(ruleCases.completions)(
  'Complete with has_receipt=$has_receipt and feedback_outcome=$feedback_outcome gives $expected_status',
  ({ has_receipt, feedback_outcome, expected_status }) => {
    expect(getCompletionStatus(has_receipt, feedback_outcome as FeedbackOutcome | null) ?? null).toBe(expected_status);
  },
);

test.each(ruleCases.receipts)('receipt: $name', ({ receipt, allowed_modes, expected_refusal }) => {
  expect(findReceiptRefusal(receipt as ReceiptInput, allowed_modes as ReceiptMode[]) ?? null).toBe(expected_refusal);
});

test.each(ruleCases.distances)('distance of $expected_meters m', ({ from, to, expected_meters }) => {
  expect(Math.round(getDistanceMeters(from, to))).toBe(expected_meters);
});
