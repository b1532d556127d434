import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '../../mobile/src/services/devicePush';

jest.mock('expo-notifications', () => {
    const phone = { granted: true, lastResponse: null };
    return {
        phone,
        AndroidImportance: { HIGH: 6 },
        setNotificationHandler: jest.fn(),
        setNotificationChannelAsync: jest.fn(),
        requestPermissionsAsync: async () => phone,
        getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
        addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
        getLastNotificationResponse: () => phone.lastResponse,
        clearLastNotificationResponse: () => (phone.lastResponse = null),
    };
});

it("gives the device's own token, after making Android's channel, or null when denied", async () => {
    expect([await devicePush.register(), devicePush.platform]).toEqual([
        'device-token',
        Platform.OS,
    ]);
    const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channels).toEqual(Platform.OS === 'android' ? ['approvals'] : []);

    Notifications.phone.granted = false;
    expect(await devicePush.register()).toBeNull();
});

it('F8: reports the tap that launched the app, once', () => {
    const data = { requestId: '00000000-0000-4000-8000-000000000000' };
    Notifications.phone.lastResponse = { notification: { request: { content: { data } } } };
    const handler = jest.fn();
    devicePush.onOpen(handler);
    devicePush.onOpen(handler);
    expect(handler.mock.calls).toEqual([[data]]);
});
