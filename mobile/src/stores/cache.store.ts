import type { z } from 'zod';
import { create } from 'zustand';
import { keyValueStore } from '../services/keyValueStore';
import { sessionKey, useSession } from './session.store';

/** What can go out of date. `all` covers the rest. */
export type Topic =
    'all' | 'requests' | 'templates' | 'members' | 'organisation' | `request:${string}`;

/** Something that the app reads from the server, and keeps for reading offline. */
export interface Resource<T> {
    key: string;
    topics: Topic[];
    schema: z.ZodType<T>;
    fetch(shown: T | undefined): Promise<T>;
}

export interface Entry<T> {
    data?: T;
    error?: unknown;
}

interface CacheState {
    entries: Partial<Record<string, Entry<unknown>>>;
    /** How often each topic has gone out of date. */
    changes: Partial<Record<Topic, number>>;
}

const EMPTY: CacheState = { entries: {}, changes: {} };
const KEPT_PER_KIND = 200;

export const useCache = create<CacheState>(() => EMPTY);

/** Each key's work in hand. Replacing or removing it discards its answer. */
const loads = new Map<
    string,
    { done: Promise<void>; isFinished: boolean; changes: number; at: number }
>();

useSession.subscribe(({ session }, before) => {
    if (session?.token === before.session?.token) return;
    loads.clear();
    useCache.setState(EMPTY);
});

export function entryOf<T>(state: CacheState, { key }: Resource<T>): Entry<T> | undefined {
    return state.entries[key] as Entry<T> | undefined;
}

export function changesTo({ changes }: CacheState, { topics }: Resource<unknown>): number {
    return topics.reduce((sum, topic) => sum + (changes[topic] ?? 0), changes.all ?? 0);
}

export const shownData = <T>(resource: Resource<T>): T | undefined =>
    entryOf(useCache.getState(), resource)?.data;

function patch(key: string, entry: Entry<unknown>): void {
    useCache.setState(({ entries }) => ({
        entries: { ...entries, [key]: { ...entries[key], ...entry } },
    }));
}

// The offline copy is a convenience, so a full or blocked store must not fail the call.
const ignoreStorageFailure = (): undefined => undefined;

function show(key: string, data: unknown): void {
    patch(key, { data, error: undefined });
    keyValueStore.write(sessionKey(key), data).catch(ignoreStorageFailure);
}

export function invalidate(...topics: Topic[]): void {
    useCache.setState(({ changes }) => ({
        changes: {
            ...changes,
            ...Object.fromEntries(topics.map((topic) => [topic, (changes[topic] ?? 0) + 1])),
        },
    }));
}

/** Shows what a change gave back. A read that is under way may be older, so it starts again. */
export function remember<T>(resource: Resource<T>, data: T): void {
    const { key } = resource;
    show(key, data);
    if (loads.get(key)?.isFinished !== false) return;
    loads.delete(key);
    void load(resource);
}

/** Fetches, unless an answer that is no older than `maxAgeMs` is still up to date. */
export function load<T>(resource: Resource<T>, maxAgeMs = 0): Promise<void> {
    const { key, schema } = resource;
    const changes = changesTo(useCache.getState(), resource);
    const last = loads.get(key);
    const isFresh = last?.changes === changes && Date.now() - last.at < maxAgeMs;
    if (last && (isFresh || !last.isFinished)) return last.done;

    const mine = { done: Promise.resolve(), isFinished: false, changes, at: Date.now() };
    const isWanted = (): boolean => loads.get(key) === mine;

    async function showStoredCopy(): Promise<void> {
        if (shownData(resource) !== undefined) return;
        const stored = await keyValueStore.read(sessionKey(key)).catch(ignoreStorageFailure);
        const { data } = schema.safeParse(stored);
        if (data && isWanted() && shownData(resource) === undefined) patch(key, { data });
    }

    async function run(): Promise<void> {
        const [answer] = await Promise.allSettled([
            resource.fetch(shownData(resource)),
            showStoredCopy(),
        ]);
        mine.isFinished = true;
        if (!isWanted()) return;
        if (answer.status === 'fulfilled') show(key, answer.value);
        else patch(key, { error: answer.reason });
        // However many changes arrived meanwhile, they cost one more read.
        await load(resource, Infinity);
    }

    loads.set(key, mine);
    mine.done = run();
    return mine.done;
}

/** Drops the oldest stored requests and images. Ids sort by the time that they were made. */
export async function trimStoredCopies(): Promise<void> {
    for (const kind of ['/requests/', '/uploads/']) {
        const keys = await keyValueStore.keysUnder(sessionKey(kind));
        await keyValueStore.remove(keys.sort().slice(0, -KEPT_PER_KIND));
    }
}
