// The native halves of the libraries, which only a phone has.
import 'react-native-gesture-handler/jestSetup';

globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

// The app has no use for Reanimated, and even its mock is slow to load.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-reanimated/mock', () => ({ default: {} }));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@shopify/flash-list', () => ({
    FlashList: jest.requireActual('react-native').FlatList,
}));
jest.mock('expo-crypto', () => ({
    getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-secure-store', () => ({
    getItem: () => null,
    setItemAsync: jest.fn(),
    deleteItemAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({
    getLocales: () => [
        {
            languageCode: 'en',
            languageTag: 'en-GB',
            decimalSeparator: '.',
            digitGroupingSeparator: ',',
        },
    ],
    getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
jest.mock('react-native-view-shot', () => ({
    captureRef: jest.fn(async () => 'file:///cache/shot.png'),
}));
jest.mock('expo-image-manipulator', () => {
    const image = {
        width: 960,
        height: 600,
        saveAsync: async () => ({ uri: 'file:///cache/ink.png' }),
    };
    const context = { crop: jest.fn(), resize: jest.fn(), renderAsync: async () => image };
    return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});
jest.mock('expo-constants', () => ({
    ...jest.requireActual('expo-constants'),
    __esModule: true,
    default: {
        executionEnvironment: 'bare',
        expoConfig: { scheme: 'nodmark', extra: { apiUrl: 'http://127.0.0.1' } },
    },
}));
