import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import {
    changesTo,
    entryOf,
    load,
    useCache,
    type Entry,
    type Resource,
} from '../stores/cache.store';

/** Live updates keep screens current. This covers a network on which they cannot connect. */
const FRESH_FOR_MS = 5000;

export interface Reading<T> extends Entry<T> {
    reload: () => Promise<unknown>;
}

/** Shows the last known answer at once, and keeps it current while the screen is in view. */
export function useResource<T>(resource: Resource<T> | null): Reading<T> {
    const entry = useCache((state) => resource && entryOf(state, resource));
    const changes = useCache((state) => resource && changesTo(state, resource));
    const isFocused = useIsFocused();
    const refresh = useEffectEvent(() => resource && load(resource, FRESH_FOR_MS));

    useEffect(() => {
        if (isFocused) void refresh();
    }, [resource?.key, changes, isFocused]);

    return { ...entry, reload: async () => resource && load(resource) };
}
