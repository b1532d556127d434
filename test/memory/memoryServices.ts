export function createMemoryPush(permission = 'granted') {
    const handlers = new Set();
    return {
        platform: 'ios',
        register: async () => (permission === 'granted' ? 'memory-token' : null),
        permissionState: async () => permission,
        onOpen(handler) {
            handlers.add(handler);
            return () => void handlers.delete(handler);
        },
        tap: (push) => handlers.forEach((handler) => handler(push)),
    };
}

/** Confirms at once, by changing the in-memory server's organisation. Set `fails` to cancel. */
export function createMemoryBilling(organisation) {
    const getStatus = async () => organisation;
    return {
        fails: false,
        getStatus,
        restore: getStatus,
        async purchase(seats) {
            if (this.fails) throw new Error('Cancelled');
            return Object.assign(organisation, { subscriptionStatus: 'active', seats });
        },
    };
}
