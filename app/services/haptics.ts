import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** A device that cannot vibrate is no reason to fail the action. */
const ignore = () => {};

export const haptics = {
  tick: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
  error: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
