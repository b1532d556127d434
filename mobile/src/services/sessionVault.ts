import * as SecureStore from 'expo-secure-store';
import type { SessionVault } from './device';

const KEY = 'session';
// iOS may start the app while the phone is locked, when reading would by default throw.
const ACCESS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault: SessionVault = {
    read: () => SecureStore.getItem(KEY),
    write: (session) =>
        session ? SecureStore.setItemAsync(KEY, session, ACCESS) : SecureStore.deleteItemAsync(KEY),
    onChange: () => undefined,
};
