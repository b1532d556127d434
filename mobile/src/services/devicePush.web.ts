import type { PushPermission, PushService } from './appServices';

const handlers = new Set<(push: { requestId: string }) => void>();

function permission(): PushPermission {
    if (!('Notification' in window)) return 'denied';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** A browser has no token, and shows notifications only while the app is open. */
export const devicePush: PushService = {
    async register() {
        // Browsers ignore, or hold against a site, a request that follows no click.
        if (permission() === 'undetermined' && navigator.userActivation.isActive) {
            await Notification.requestPermission();
        }
        return null;
    },

    onOpen(handler) {
        handlers.add(handler);
        return () => handlers.delete(handler);
    },

    permissionState: () => Promise.resolve(permission()),

    show({ title, message, requestId }) {
        if (permission() !== 'granted') return;
        const notification = new Notification(title, { body: message, tag: requestId });
        notification.addEventListener('click', () => {
            window.focus();
            notification.close();
            handlers.forEach((handler) => handler({ requestId }));
        });
    },
};
