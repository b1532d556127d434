import type { AppWindow } from './device';

function listening(add: (until: { signal: AbortSignal }) => void): () => void {
    const stop = new AbortController();
    add({ signal: stop.signal });
    return () => stop.abort();
}

export const appWindow: AppWindow = {
    origin: window.location.origin,

    setTitle(title, language) {
        document.title = `${title} · Nodmark`;
        document.documentElement.lang = language;
    },

    guardLeaving(ask) {
        const stop = listening((until) => {
            window.addEventListener('beforeunload', (event) => event.preventDefault(), until);
            // The router hears of the browser's Back only when it is too late to ask.
            if (!Object.hasOwn(window, 'navigation')) return;
            window.navigation.addEventListener(
                'navigate',
                (event) => {
                    if (event.navigationType !== 'traverse' || !event.cancelable) return;
                    event.preventDefault();
                    ask(() => {
                        stop();
                        window.navigation.traverseTo(event.destination.key);
                    });
                },
                until,
            );
        });
        return stop;
    },

    onNetworkChange: (listener) =>
        listening((until) => {
            window.addEventListener('online', () => listener(true), until);
            window.addEventListener('offline', () => listener(false), until);
        }),
};
