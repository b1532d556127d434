import { delMany, get, keys, set } from 'idb-keyval';
import type { KeyValueStore } from './device';

export const keyValueStore: KeyValueStore = {
    read: (key) => get<unknown>(key),
    write: (key, value) => set(key, value),
    keysUnder: async (prefix) => (await keys<string>()).filter((key) => key.startsWith(prefix)),
    remove: (removed) => delMany(removed),
};
