export { CrashScreen as ErrorBoundary } from '../src/components/shell/CrashScreen';
export { RootLayout as default } from '../src/components/shell/RootLayout';

// A screen opened by a link has the tabs beneath it, for Back to lead to.
export const unstable_settings = { anchor: '(tabs)' };
