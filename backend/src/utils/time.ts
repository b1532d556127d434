import { LRUCache } from 'lru-cache';

export function addMs(instant: string, milliseconds: number): string {
    return new Date(Date.parse(instant) + milliseconds).toISOString();
}

// A formatter costs far more to make than to use.
const dayFormats = new LRUCache<string, Intl.DateTimeFormat>({
    max: 100,
    memoMethod: (timeZone) => new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' }),
});

/** The calendar day in a time zone, as `YYYY-MM-DD`. */
export function dayIn(timeZone: string, instant: string): string {
    return dayFormats.memo(timeZone).format(new Date(instant));
}
