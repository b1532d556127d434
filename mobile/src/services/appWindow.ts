import NetInfo from '@react-native-community/netinfo';
import type { AppWindow } from './device';

// NetInfo would test the connection against Google. The app asks its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const appWindow: AppWindow = {
    origin: '',
    setTitle: () => undefined,
    guardLeaving: () => () => undefined,
    onNetworkChange: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
