import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMe, renderScreen } from '../../testing';
import { buildNotification } from '../../testing/notificationFixtures';
import { NotificationBanner } from './NotificationBanner';

const TITLE = 'Lena Marsh accepted R-2041';

function pushNotification(isPushEnabled = true): ReturnType<typeof renderScreen> {
  const rendered = renderScreen(<NotificationBanner />, { me: buildMe('dispatcher', { push_enabled: isPushEnabled }) });
  act(() => rendered.adapters.pushGateway.injectMessage(buildNotification('task_accepted')));
  return rendered;
}

afterEach(() => jest.useRealTimers());

test('pressing the banner opens its subject', async () => {
  const { navigations } = pushNotification();

  fireEvent.press(screen.getByText(TITLE));

  await waitFor(() => expect(navigations).toMatchObject([{ name: 'TaskMonitor', params: { taskId: 'task-1' } }]));
});

test('no banner appears when push_enabled is false', () => {
  pushNotification(false);

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('the banner closes by itself', () => {
  jest.useFakeTimers();
  pushNotification();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByText(TITLE)).toBeNull();
});
