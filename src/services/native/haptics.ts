import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback } from '../device';

const NOTIFICATION_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(feedback: HapticFeedback): void {
  const playback = feedback === 'selection' ? selectionAsync() : notificationAsync(NOTIFICATION_TYPES[feedback]);
  // A phone with no vibrator rejects, and the action that the feedback accompanies has still happened.
  playback.catch(() => undefined);
}
