import * as Haptics from 'expo-haptics';

export const haptics = {
  snooze: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  dismiss: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
