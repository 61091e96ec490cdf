import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type {HapticFeedback, Haptics} from '../Device';

const EFFECTS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: feedback => {
    // Feedback is optional: some phones have no vibration motor.
    EFFECTS[feedback]().catch(() => undefined);
  },
};
