import { act, screen } from '@testing-library/react-native';

import { buildDriverStop, FAKE_POSITION } from '../../../testing';
import { buildTodayTask, renderDriverApp, RUN_ROUTE } from '../../../testing/driverApp';

/** The higher a stop's number, the nearer it is to the driver. */
function buildStops(numbers: number[]) {
  return numbers.map((number) => buildDriverStop(number, { lat: FAKE_POSITION.lat + (10 - number) / 100 }));
}

/** Each reading of the clock is a millisecond later, so that a plan takes many slices. */
function renderSlowRun() {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 1));
  return renderDriverApp({ tasks: [buildTodayTask({ stops: buildStops([1, 2, 3]) })], routes: [RUN_ROUTE] });
}

function finishPlanning(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

/** The next stop's card comes first. After a reorder, FlashList's rows are not in their visible order. */
function listShownRecipients(): unknown[] {
  return screen.getAllByText(/^Recipient \d$/).map(({ props }) => props.children);
}

test("the stops are listed in the office's order, with no next stop, while the first plan is computed", async () => {
  await renderSlowRun();

  expect(screen.getByRole('progressbar', { name: /Loading/ })).toBeOnTheScreen();
  expect(listShownRecipients()).toEqual(['Recipient 1', 'Recipient 2', 'Recipient 3']);
});

test('the next stop is suggested once the plan is ready', async () => {
  await renderSlowRun();

  await finishPlanning();

  expect(listShownRecipients()[0]).toBe('Recipient 3');
});

test('a stop that the office adds during planning is planned too', async () => {
  const { receiveTasks } = await renderSlowRun();

  await receiveTasks([buildTodayTask({ stops: buildStops([1, 2, 3, 4]) })]);
  await finishPlanning();

  expect(listShownRecipients()[0]).toBe('Recipient 4');
});
