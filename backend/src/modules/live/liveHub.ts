import type { Server } from 'node:http';
import { LIVE, type LiveEvent } from '@nodmark/core';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Services } from '../../context';
import { findCaller, type Caller } from '../auth/sessions';
import { sha256 } from '../../utils/secrets';
import { LiveListener } from './liveListener';
import type { Broadcast } from './livePublisher';

const TRY_AGAIN_CODE = 1013;
const GREETING_MS = 10_000;

function tell(socket: WebSocket, event: LiveEvent): void {
    socket.send(JSON.stringify(event));
}

/** This process's sockets. The first message on one is the token, which keeps it out of URLs. */
export class LiveHub {
    private readonly services: Services;
    private readonly listener: LiveListener;
    private readonly sockets = new WebSocketServer({
        noServer: true,
        path: LIVE.path,
        maxPayload: 512,
    });
    private readonly callersByOrg = new Map<string, Map<WebSocket, Caller>>();
    private readonly unanswered = new WeakSet<WebSocket>();
    private readonly heartbeat = setInterval(() => this.beat(), LIVE.heartbeatMs).unref();

    private constructor(services: Services) {
        this.services = services;
        this.listener = new LiveListener(services.settings.DATABASE_URL, {
            onBroadcast: (broadcast) => this.deliver(broadcast),
            // An app refetches whenever it connects, which covers whatever is missed meanwhile.
            onLost: () => this.sockets.clients.forEach((socket) => socket.close(TRY_AGAIN_CODE)),
        });
    }

    static async start(services: Services, server: Server): Promise<LiveHub> {
        const hub = new LiveHub(services);
        await hub.listener.connect();
        server.on('upgrade', (request, stream, head) => {
            hub.sockets.handleUpgrade(request, stream, head, (socket) => hub.greet(socket));
        });
        return hub;
    }

    async stop(): Promise<void> {
        clearInterval(this.heartbeat);
        this.sockets.close();
        for (const socket of this.sockets.clients) socket.terminate();
        await this.listener.stop();
    }

    private greet(socket: WebSocket): void {
        const deadline = setTimeout(() => socket.terminate(), GREETING_MS).unref();
        socket.on('error', () => socket.terminate());
        socket.on('pong', () => this.unanswered.delete(socket));
        socket.once('message', (token: Buffer) => {
            clearTimeout(deadline);
            void this.admit(socket, sha256(token));
        });
    }

    /** Lets a socket in, or checks that one which is in may stay. */
    private async admit(socket: WebSocket, tokenHash: string): Promise<void> {
        const caller = await findCaller(this.services, tokenHash).catch(
            () => 'unavailable' as const,
        );
        if (!caller) return socket.close(LIVE.signedOutCode);
        if (caller === 'unavailable' || !this.listener.isListening) {
            return socket.close(TRY_AGAIN_CODE);
        }
        if (socket.readyState !== socket.OPEN) return;

        const callers = this.callersByOrg.get(caller.orgId) ?? new Map<WebSocket, Caller>();
        const isNew = !callers.has(socket);
        this.callersByOrg.set(caller.orgId, callers.set(socket, caller));
        if (!isNew) return;

        socket.once('close', () => {
            callers.delete(socket);
            if (callers.size === 0) this.callersByOrg.delete(caller.orgId);
        });
        tell(socket, { type: 'ready' });
    }

    private deliver({ orgId, memberIds, alsoTo, event }: Broadcast): void {
        const named = new Set(memberIds);
        for (const [socket, { id, role, tokenHash }] of this.callersByOrg.get(orgId) ?? []) {
            const isForRole = alsoTo === 'everyone' || (alsoTo === 'admins' && role === 'admin');
            if (!isForRole && !named.has(id)) continue;
            if (event) tell(socket, event);
            else void this.admit(socket, tokenHash);
        }
    }

    private beat(): void {
        const now = this.services.now();
        for (const callers of this.callersByOrg.values()) {
            for (const [socket, { sessionEndsAt, tokenHash }] of callers) {
                if (this.unanswered.has(socket)) socket.terminate();
                if (sessionEndsAt <= now) void this.admit(socket, tokenHash);
                this.unanswered.add(socket);
                socket.ping();
                // Apps cannot see a ping, and need their own sign of life.
                tell(socket, { type: 'heartbeat' });
            }
        }
    }
}
