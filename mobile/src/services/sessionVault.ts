import * as SecureStore from 'expo-secure-store';
import type { SessionVault } from './device';

const KEY = 'session';

export const sessionVault: SessionVault = {
    read: () => SecureStore.getItem(KEY),
    write: (session) =>
        session ? SecureStore.setItemAsync(KEY, session) : SecureStore.deleteItemAsync(KEY),
    onChange: () => undefined,
};
