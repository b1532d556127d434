export function omit<T extends object, Key extends keyof T>(source: T, keys: Key[]): Omit<T, Key> {
    const kept = Object.entries(source).filter(([key]) => !keys.includes(key as Key));
    return Object.fromEntries(kept) as Omit<T, Key>;
}
