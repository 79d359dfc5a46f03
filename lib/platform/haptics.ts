import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '@/types/speech';

// A device that cannot vibrate is no fault.
const ignore = () => undefined;

export const haptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
