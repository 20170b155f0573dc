import type { Notification, NotificationParameters, NotificationType } from '../store/api';

export function buildNotification(
  type: NotificationType,
  parameters: Partial<NotificationParameters> = {},
): Notification {
  return {
    id: 7,
    type,
    task_id: 'task-1',
    stop_id: 'stop-1',
    driver: { id: 'member-driver', display_name: 'Lena Marsh', active: true },
    parameters: {
      task_ref: 'R-2041',
      delivery_date: '2027-01-12',
      stop_number: null,
      address: null,
      reason: null,
      category: null,
      ...parameters,
    },
    created_at: '2027-01-12T15:00:00Z',
    read_at: null,
  };
}
