import { ANDROID_CHANNEL_ID, idSchema } from '@nodmark/core';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushService } from './appServices';
import { keyValueStore } from './keyValueStore';

const LAUNCH_KEY = 'launch-push';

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

async function gainPermission(): Promise<boolean> {
    // On Android even a needless request leaves the app and returns to it, which registers again.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted || (canAskAgain && (await Notifications.requestPermissionsAsync()).granted);
}

/** Android reports the tap that launched the app again each time that it restores the app. */
async function isNewLaunch({ request, date }: Notifications.Notification): Promise<boolean> {
    const push = `${request.identifier}@${date}`;
    if ((await keyValueStore.read(LAUNCH_KEY)) === push) return false;
    await keyValueStore.write(LAUNCH_KEY, push);
    return true;
}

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
        if (!(await gainPermission())) return null;
        // The device's own token: Expo's would go through a hosted service.
        return String((await Notifications.getDevicePushTokenAsync()).data);
    },

    onOpen(handler) {
        function open({ notification }: Notifications.NotificationResponse): void {
            const id = idSchema.safeParse(notification.request.content.data?.requestId);
            if (!id.success) return;
            // Left in place, the tap would open this request again on a later, ordinary launch.
            Notifications.clearLastNotificationResponse();
            handler({ requestId: id.data });
        }
        const subscription = Notifications.addNotificationResponseReceivedListener(open);
        const launch = Notifications.getLastNotificationResponse();
        if (launch) void isNewLaunch(launch.notification).then((isNew) => isNew && open(launch));
        return () => subscription.remove();
    },

    async permissionState() {
        return (await Notifications.getPermissionsAsync()).status;
    },
};
