import { useNavigation } from '@react-navigation/native';

import { useMember } from '../../hooks/useSession';
import { useMarkNotificationsReadMutation, type Notification, type NotificationType } from '../../store/api';

const DRIVER_TASK_TYPES: NotificationType[] = ['task_assigned', 'task_changed'];

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const { role } = useMember();
  const [markRead] = useMarkNotificationsReadMutation();

  return ({ id, type, task_id: taskId, stop_id: stopId, read_at: readAt }) => {
    if (!readAt) void markRead({ notificationSelection: { ids: [id] } });

    // The role picks the screen, since a member keeps their notifications through a role change.
    if (role === 'customer') {
      if (stopId) navigation.navigate('DeliveryDetail', { stopId });
    } else if (role === 'driver') {
      if (taskId && DRIVER_TASK_TYPES.includes(type)) navigation.navigate('TaskRun', { taskId });
      else navigation.navigate('Tabs', { screen: 'DriverTasks' }, { pop: true });
    } else if (taskId) {
      navigation.navigate('TaskMonitor', { taskId, stopId: stopId ?? undefined });
    }
  };
}
