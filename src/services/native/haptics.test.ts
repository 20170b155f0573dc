import * as Haptics from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

test('a warning plays the warning pattern', () => {
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();

  playHaptic('warning');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Warning);
});
