import type { AppWindow } from './device';

function listen(types: string[], listener: (event: Event) => void): () => void {
    const stop = new AbortController();
    for (const type of types) window.addEventListener(type, listener, { signal: stop.signal });
    return () => stop.abort();
}

export const appWindow: AppWindow = {
    origin: window.location.origin,
    setTitle(title, language) {
        document.title = `${title} · Nodmark`;
        document.documentElement.lang = language;
    },
    askBeforeClosing: () => listen(['beforeunload'], (event) => event.preventDefault()),
    onNetworkChange: (listener) => listen(['online', 'offline'], () => listener(navigator.onLine)),
};
