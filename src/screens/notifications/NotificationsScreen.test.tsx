import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Notification, NotificationType, Role } from '../../store/api';
import { renderScreen } from '../../testing';
import { buildNotification } from '../../testing/notificationFixtures';
import { NotificationsScreen } from './NotificationsScreen';

function renderList(notification: Notification, role: Role = 'dispatcher'): ReturnType<typeof renderScreen> {
  return renderScreen(NotificationsScreen, {
    role,
    http: {
      'GET /notifications': { items: [notification], next_cursor: null, unread_count: 1 },
      'POST /notifications/read': null,
    },
  });
}

async function pressUnreadRow(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: /^Unread/ }));
}

test('a declined task shows its driver and reason', async () => {
  renderList(buildNotification('task_declined', { reason: 'Van is in the workshop' }));

  expect(
    await screen.findByRole('button', { name: /Lena Marsh declined R-2041, “Van is in the workshop”/ }),
  ).toBeOnTheScreen();
});

test('an issue shows its category in words', async () => {
  renderList(
    buildNotification('feedback_filed', { category: 'recipient_absent', stop_number: 3, address: '5 Oak St' }),
  );

  expect(await screen.findByText('Recipient absent · Stop 3 · 5 Oak St')).toBeOnTheScreen();
});

test.each<[Role, NotificationType, string, object]>([
  ['dispatcher', 'feedback_filed', 'TaskMonitor', { taskId: 'task-1', stopId: 'stop-1' }],
  ['driver', 'task_assigned', 'TaskRun', { taskId: 'task-1' }],
  ['driver', 'task_cancelled', 'Tabs', { screen: 'DriverTasks' }],
  ['customer', 'stop_delivered', 'DeliveryDetail', { stopId: 'stop-1' }],
])('for a %s, %s opens %s', async (role, type, name, params) => {
  const { navigations } = renderList(buildNotification(type), role);

  await pressUnreadRow();

  await waitFor(() => expect(navigations).toEqual([{ name, params }]));
});

test('opening a notification marks only that one as read', async () => {
  const { http } = renderList(buildNotification('task_accepted'));

  await pressUnreadRow();

  await waitFor(() => expect(http.getRequests('POST /notifications/read')[0]?.body).toEqual({ ids: [7] }));
});

test('marking all as read sends no ids', async () => {
  const { http } = renderList(buildNotification('task_accepted'));

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(http.getRequests('POST /notifications/read')[0]?.body).toEqual({}));
});
