import type { SessionVault } from './device';

const KEY = 'session';

export const sessionVault: SessionVault = {
    read: () => localStorage.getItem(KEY),
    write(session) {
        if (session) localStorage.setItem(KEY, session);
        else localStorage.removeItem(KEY);
        return Promise.resolve();
    },
    onChange: (listener) => window.addEventListener('storage', listener),
};
