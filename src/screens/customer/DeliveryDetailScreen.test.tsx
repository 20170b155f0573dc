import { act, screen } from '@testing-library/react-native';

import type { Delivery, DeliveryReceipt } from '../../store/api';
import { createErrorResponse, renderScreen } from '../../testing';
import {
  buildDelivery,
  buildDeliveryAttempt,
  buildEndedDelivery,
  DELIVERY_NOW,
  getTimestampIn,
} from '../../testing/deliveryFixtures';
import { DeliveryDetailScreen } from './DeliveryDetailScreen';

const SIGNATURE: DeliveryReceipt = {
  mode: 'signature',
  receiver_name: 'M. Chen',
  image_key: 'image-1',
  code_verified: null,
  remark: null,
  captured_at: getTimestampIn(-6),
};

function renderDetail(response: object) {
  const http = { 'GET /stops/:id': response };
  return renderScreen(DeliveryDetailScreen, { role: 'customer', params: { stopId: 'stop-1' }, http });
}

function buildUnderwayDelivery(etaMinutes: number, overrides: Partial<Delivery> = {}): Delivery {
  const times = { eta: getTimestampIn(etaMinutes), eta_updated_at: getTimestampIn(-1) };
  return buildDelivery({ status: 'underway', ...times, ...overrides });
}

beforeEach(() => jest.useFakeTimers({ now: DELIVERY_NOW }));
afterEach(() => jest.useRealTimers());

test('the countdown advances without a new response', async () => {
  renderDetail(buildUnderwayDelivery(7));
  await screen.findByText('About 7 min');
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(screen.getByText('About 5 min')).toBeOnTheScreen();
});

test.each([
  [buildUnderwayDelivery(-3), 'Running late'],
  [buildUnderwayDelivery(7, { eta_updated_at: getTimestampIn(-14) }), 'Last updated 14 min ago'],
  [buildUnderwayDelivery(13, { status: 'scheduled' }), 'Not before 10:55'],
])('an ETA that is not an arrival time has no countdown (%#)', async (delivery, expectedText) => {
  renderDetail(delivery);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText(/^About/)).toBeNull();
});

test.each([
  [{ lat: 38.8, lng: -77, at: getTimestampIn(-1) }, 1],
  [null, 0],
])('the driver is on the map only with a position (%#)', async (position, expectedCount) => {
  renderDetail(buildUnderwayDelivery(7, { position }));
  await screen.findByText('Sam is on the way');
  expect(screen.queryAllByLabelText('Your driver’s position')).toHaveLength(expectedCount);
});

test('the receipt code is shown in two groups', async () => {
  renderDetail(buildDelivery({ receipt_code: '482916' }));
  expect(await screen.findByText('482 916')).toBeOnTheScreen();
});

test('a delivered stop shows its receiver, image and times', async () => {
  renderDetail(buildEndedDelivery('delivered', { receipt: SIGNATURE }));
  expect(await screen.findByText('Signed by M. Chen')).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature')).toBeOnTheScreen();
  expect(screen.getAllByText(/^10:3[27]$/)).toHaveLength(2);
});

test('a mismatched code is not called verified', async () => {
  const receipt = { ...SIGNATURE, mode: 'code', image_key: null, code_verified: false } as const;
  renderDetail(buildEndedDelivery('delivered', { receipt }));
  expect(await screen.findByText('Code not verified')).toBeOnTheScreen();
  expect(screen.queryByText('Code verified')).toBeNull();
});

test.each([
  [buildDelivery({ status: 'cancelled' }), /Riverton Couriers cancelled this delivery/],
  [buildEndedDelivery('failed', { issue_category: 'recipient_absent' }), 'Nobody was there to receive it.'],
  [buildEndedDelivery('partial', { undelivered_codes: ['PK-3'] }), 'PK-3 · not delivered'],
  [buildDelivery({ earlier_attempts: [buildDeliveryAttempt()] }), 'Riverton Couriers will try again.'],
])('a delivery that did not go to plan is explained (%#)', async (delivery, expectedText) => {
  renderDetail(delivery);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a failed load offers a retry and a way back', async () => {
  renderDetail(createErrorResponse(500, 'server_error'));
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test.each([
  [buildEndedDelivery('failed'), 1],
  [buildDelivery(), 0],
])('the proof document is offered once there has been an attempt (%#)', async (delivery, expectedCount) => {
  renderDetail(delivery);
  await screen.findByText('R-2041');
  expect(screen.queryAllByRole('button', { name: /PDF/ })).toHaveLength(expectedCount);
});

test('a delayed delivery says what the customer can do', async () => {
  renderDetail(buildDelivery({ delivery_date: '2020-01-01' }));
  expect(await screen.findByText(/ask them for a new date/)).toBeOnTheScreen();
});
