import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './device';

export const keyValueStore: KeyValueStore = {
    read: async (key) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as unknown,
    write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    keysUnder: async (prefix) =>
        (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    async remove(keys) {
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
};
