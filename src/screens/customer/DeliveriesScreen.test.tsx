import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Delivery } from '../../store/api';
import { setOnline } from '../../store/slices/networkSlice';
import { createErrorResponse, renderScreen, type FakeRequest } from '../../testing';
import { buildDelivery, buildEndedDelivery, DELIVERY_NOW, getTimestampIn } from '../../testing/deliveryFixtures';
import { DeliveriesScreen } from './DeliveriesScreen';

function buildPage(items: Delivery[]) {
  return { items, next_cursor: null };
}

function renderList(response: object) {
  return renderScreen(DeliveriesScreen, { role: 'customer', http: { 'GET /stops': response } });
}

beforeEach(() => jest.useFakeTimers({ now: DELIVERY_NOW }));
afterEach(() => jest.useRealTimers());

test('a customer with no deliveries sees the empty state', async () => {
  renderList(buildPage([]));
  expect(await screen.findByText('No deliveries for you yet.')).toBeOnTheScreen();
});

test('deliveries are grouped into today, upcoming and earlier', async () => {
  renderList(
    buildPage([
      buildDelivery(),
      buildDelivery({ id: 'stop-2', delivery_date: '2027-01-14' }),
      buildDelivery({ id: 'stop-3', delivery_date: '2027-01-08', status: 'cancelled' }),
    ]),
  );
  await screen.findByText('Thu 14 Jan');
  const titles = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(titles).toEqual(['Deliveries', 'Today', 'Upcoming', 'Earlier']);
});

test('a delivery still owed from an earlier date reads as delayed, under today', async () => {
  renderList(buildPage([buildDelivery({ delivery_date: '2027-01-11' })]));
  expect(await screen.findAllByText('Delayed')).toHaveLength(2);
  expect(screen.queryByText('Scheduled')).toBeNull();
  expect(screen.queryByText('Earlier')).toBeNull();
});

test('a delivery on the way shows its arrival time in the company’s zone', async () => {
  renderList(
    buildPage([buildDelivery({ status: 'underway', eta: getTimestampIn(7), eta_updated_at: getTimestampIn(0) })]),
  );
  expect(await screen.findByText('10:49')).toBeOnTheScreen();
});

test.each([
  [buildEndedDelivery('failed', { issue_category: 'recipient_absent' }), 'Recipient absent'],
  [buildEndedDelivery('failed', { outcome: 'not_attempted' }), 'Not attempted'],
  [buildEndedDelivery('partial', { undelivered_codes: ['PK-3'] }), '2 of 3 packages'],
  [buildEndedDelivery('delivered', { is_recorded_by_office: true }), '3 packages · Recorded by office'],
])('an ended delivery’s row says what happened (%#)', async (delivery, expectedText) => {
  renderList(buildPage([delivery]));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('pressing a delivery opens its detail', async () => {
  const { navigations } = renderList(buildPage([buildDelivery()]));
  fireEvent.press(await screen.findByText('R-2041'));
  expect(navigations).toEqual([{ name: 'DeliveryDetail', params: { stopId: 'stop-1' } }]);
});

test('closing a search with no match brings the list back', async () => {
  renderList(({ params }: FakeRequest) => buildPage(params.search === 'kiln' ? [] : [buildDelivery()]));
  fireEvent.press(screen.getByLabelText('Search'));
  fireEvent.changeText(screen.getByRole('searchbox'), ' kiln ');
  await screen.findByText('Nothing matches “kiln”.');
  fireEvent.press(screen.getByLabelText('Close search'));
  expect(await screen.findByText('R-2041')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { http } = renderList(createErrorResponse(500, 'server_error'));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  http.setRoutes({ 'GET /stops': buildPage([buildDelivery()]) });
  fireEvent.press(retryButton);
  expect(await screen.findByText('R-2041')).toBeOnTheScreen();
});

test('offline, the list stays and says that it is not live', async () => {
  const { store } = renderList(buildPage([buildDelivery()]));
  await screen.findByText('R-2041');
  act(() => void store.dispatch(setOnline(false)));
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();
  expect(screen.getByText('R-2041')).toBeOnTheScreen();
});
