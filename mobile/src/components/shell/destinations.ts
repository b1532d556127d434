export const TABS = [
    { name: 'home', route: 'index', href: '/', icon: 'home' },
    { name: 'newRequest', route: 'new', href: '/new', icon: 'add-circle' },
    { name: 'inbox', route: 'inbox', href: '/inbox', icon: 'file-tray' },
    { name: 'me', route: 'me', href: '/me', icon: 'person' },
] as const;

export const ADMIN_PAGES = [
    { name: 'templates', href: '/templates', icon: 'documents' },
    { name: 'members', href: '/members', icon: 'people' },
    { name: 'openRequests', href: '/open-requests', icon: 'hourglass' },
    { name: 'organisation', href: '/organisation', icon: 'business' },
] as const;

export type Destination = (typeof TABS | typeof ADMIN_PAGES)[number];
