import type { LiveEvent } from '@nodmark/core';
import { useEffect, useState } from 'react';
import { checkConnection } from '../api/client';
import { requestsApi } from '../api/requests.api';
import { useServices, type PushService } from '../services/appServices';
import { appWindow } from '../services/appWindow';
import { keepLiveConnection } from '../services/liveConnection';
import { invalidate } from '../stores/cache.store';
import { setOnline, useOnline } from '../stores/connection.store';
import { endSession, useSession } from '../stores/session.store';
import { onReturnToApp } from './useIsInFront';

const RECHECK_MS = 3000;

async function showNewestAbout(requestId: string, push: PushService): Promise<void> {
    if (!push.show) return;
    const [newest] = await requestsApi.notifications(requestId);
    if (newest && !newest.readAt) push.show(newest);
}

function apply(event: LiveEvent, push: PushService): void {
    switch (event.type) {
        case 'heartbeat':
            break;
        case 'ready':
            // Anything may have happened while there was no connection.
            invalidate('all');
            break;
        case 'request':
            invalidate('requests', `request:${event.requestId}`);
            break;
        case 'notification':
            // The Inbox shows it in any case.
            showNewestAbout(event.requestId, push).catch(() => undefined);
            break;
        default:
            invalidate(event.type);
    }
}

/** Keeps the app in step with the server, and knows when it cannot. */
export function useLiveUpdates(): void {
    const { push } = useServices();
    const token = useSession((state) => state.session?.token);
    const isOnline = useOnline();
    const [returns, setReturns] = useState(0);

    useEffect(
        () =>
            appWindow.onNetworkChange((isConnected) =>
                isConnected ? checkConnection() : setOnline(false),
            ),
        [],
    );

    useEffect(() => {
        if (isOnline) return undefined;
        const timer = setInterval(checkConnection, RECHECK_MS);
        return () => {
            clearInterval(timer);
            invalidate('all');
        };
    }, [isOnline]);

    // A socket that slept in the background may be dead without knowing it, so a return starts anew.
    useEffect(() => onReturnToApp(() => setReturns((count) => count + 1)), []);

    useEffect(() => {
        if (!token || !isOnline) return undefined;
        return keepLiveConnection(token, {
            onEvent: (event) => apply(event, push),
            onDrop: checkConnection,
            onSignedOut: () => void endSession(),
        });
    }, [token, isOnline, returns, push]);
}
