import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePush } from '../../mobile/src/services/devicePush';

jest.mock('expo-notifications', () => {
    const phone = { granted: true, canAskAgain: true, lastResponse: null };
    return {
        phone,
        AndroidImportance: { HIGH: 6 },
        setNotificationHandler: jest.fn(),
        setNotificationChannelAsync: jest.fn(),
        getPermissionsAsync: async () => phone,
        requestPermissionsAsync: jest.fn(async () => phone),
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
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    Notifications.phone.granted = false;
    expect(await devicePush.register()).toBeNull();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('F8: reports the tap that launched the app once, even if Android replays it', async () => {
    const data = { requestId: '00000000-0000-4000-8000-000000000000' };
    const tapAt = (date) => ({
        notification: { date, request: { identifier: data.requestId, content: { data } } },
    });
    async function launch(tap = Notifications.phone.lastResponse) {
        Notifications.phone.lastResponse = tap;
        const handler = jest.fn();
        devicePush.onOpen(handler);
        await new Promise((resolve) => setTimeout(resolve));
        return handler.mock.calls.flat();
    }

    expect(await launch(tapAt(1))).toEqual([data]);
    expect(await launch()).toEqual([]);
    expect(await launch(tapAt(1))).toEqual([]);
    expect(await launch(tapAt(2))).toEqual([data]);
});
