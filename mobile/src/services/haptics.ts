import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function buzz(kind: keyof typeof NotificationFeedbackType): void {
    // A device with no vibration motor refuses, which is no concern of the user's.
    notificationAsync(NotificationFeedbackType[kind]).catch(() => undefined);
}
