/** Light feedback. Devices without it reject, and nothing depends on it. */

import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function tapFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}

export function milestoneFeedback(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
