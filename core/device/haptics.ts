import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playHaptic(outcome: 'success' | 'error'): void {
  const type =
    outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  notificationAsync(type).catch((error: unknown) =>
    console.warn('notificationAsync failed', error),
  );
}
