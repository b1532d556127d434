import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { create } from 'zustand';
import { authApi } from '../api/auth.api';
import { useServices, type PushPermission, type PushService } from '../services/appServices';
import { useOnline } from '../stores/connection.store';
import { useSession } from '../stores/session.store';
import { onReturnToApp } from './useIsInFront';

export const usePushPermission = create<{ permission: PushPermission | null }>(() => ({
    permission: null,
}));

export async function enablePush(push: PushService): Promise<void> {
    const token = await push.register();
    usePushPermission.setState({ permission: await push.permissionState() });
    if (token && push.platform) await authApi.registerDevice({ token, platform: push.platform });
}

/** Holds a request's link until someone is signed in and the screens are there to show it. */
function openWhenReady(url: string | null): void {
    const { hostname, path } = url ? Linking.parse(url) : {};
    // In nodmark://request/1 the first word parses as the host.
    const destination = /\/request\/[\w-]+$/.exec(`/${hostname ?? ''}/${path ?? ''}`)?.[0];
    if (destination) useSession.setState({ destination });
}

/** Registers this device for the signed-in member, and follows taps on its pushes. */
export function usePush(): void {
    const { push } = useServices();
    const token = useSession((state) => state.session?.token);
    const isOnline = useOnline();
    const link = Linking.useLinkingURL();

    useEffect(
        () =>
            push.onOpen(({ requestId }) =>
                openWhenReady(Linking.createURL(`/request/${requestId}`)),
            ),
        [push],
    );

    // The router follows a link by itself, except that it turns a signed-out visitor away.
    useEffect(() => {
        if (!useSession.getState().session) openWhenReady(link);
    }, [link]);

    useEffect(() => {
        if (!token || !isOnline) return undefined;
        // The Inbox works without push, and the next return to the app tries again.
        const register = (): void => void enablePush(push).catch(() => undefined);
        register();
        return onReturnToApp(() => {
            // Permission may have been given or taken away in the system's settings.
            void push.permissionState().then((permission) => {
                usePushPermission.setState({ permission });
                if (permission === 'granted') register();
            });
        });
    }, [token, isOnline, push]);
}
