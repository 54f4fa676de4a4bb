import * as Haptics from 'expo-haptics';

// A phone without a motor refuses, and that is no fault.
const ignore = () => undefined;

export const haptics = {
  tick: () => void Haptics.selectionAsync().catch(ignore),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
