import { ANDROID_CHANNEL_ID, idSchema } from '@nodmark/core';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushService } from './appServices';

// Without a handler, a push that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
    handleNotification: () =>
        Promise.resolve({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
});

export const devicePush: PushService = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',

    async register() {
        // Android asks for permission only once the app has a channel.
        if (Platform.OS === 'android') {
            await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
                name: t('me.channel'),
                importance: Notifications.AndroidImportance.HIGH,
            });
        }
        if (!(await Notifications.requestPermissionsAsync()).granted) return null;
        // The device's own token: Expo's would go through a hosted service.
        return String((await Notifications.getDevicePushTokenAsync()).data);
    },

    onOpen(handler) {
        function open(response: Notifications.NotificationResponse | null): void {
            const id = idSchema.safeParse(response?.notification.request.content.data?.requestId);
            if (!id.success) return;
            // Left in place, the tap would open this request again on a later, ordinary launch.
            Notifications.clearLastNotificationResponse();
            handler({ requestId: id.data });
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        open(Notifications.getLastNotificationResponse());
        return () => subscription.remove();
    },

    async permissionState() {
        return (await Notifications.getPermissionsAsync()).status;
    },
};
